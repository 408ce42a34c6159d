import {useEffect, useState} from 'react';
import type {Banner} from '@/domain/promotions';
import {useServices} from '@/services/ServicesContext';

const INITIAL_RETRY_DELAY_MILLISECONDS = 5000;
const MAX_RETRY_DELAY_MILLISECONDS = 120_000;

/**
 * Undefined until the first request ends, and null if it fails or there is no banner.
 * While `isEnabled`, a failed request is retried with backoff.
 */
export function useFetchedBanner(
  isEnabled: boolean,
): Banner | null | undefined {
  const {backend} = useServices();
  const [banner, setBanner] = useState<Banner | null>();
  const [hasFailed, setHasFailed] = useState(!backend);
  const shouldFetch = isEnabled && banner === undefined;

  useEffect(() => {
    let isActive = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    function fetchBanner(retryDelay: number) {
      backend?.fetchBanner().then(setBanner, () => {
        setHasFailed(true);
        if (isActive) {
          const nextDelay = Math.min(
            2 * retryDelay,
            MAX_RETRY_DELAY_MILLISECONDS,
          );
          retryTimeout = setTimeout(() => fetchBanner(nextDelay), retryDelay);
        }
      });
    }
    if (shouldFetch) {
      fetchBanner(INITIAL_RETRY_DELAY_MILLISECONDS);
    }
    return () => {
      isActive = false;
      clearTimeout(retryTimeout);
    };
  }, [backend, shouldFetch]);

  return hasFailed ? (banner ?? null) : banner;
}
