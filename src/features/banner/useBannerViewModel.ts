import {useEffect, useState} from 'react';
import type {Banner} from '@/domain/promotions';
import {useServices} from '@/services/ServicesContext';
import {useTouchIdle} from './useTouchIdle';

/** The slot is reserved from the start, so the only change of layout is its collapse. */
export function useBannerViewModel() {
  const {backend} = useServices();
  const {isIdle, touchHandlers} = useTouchIdle();
  // Undefined while loading, null when there is none.
  const [banner, setBanner] = useState<Banner | null>();
  const [isCollapsed, setIsCollapsed] = useState(!backend);

  useEffect(() => {
    backend?.fetchBanner().then(setBanner, () => setBanner(null));
  }, [backend]);

  if (banner === null && isIdle && !isCollapsed) {
    setIsCollapsed(true);
  }
  return {banner, isCollapsed, touchHandlers};
}
