import {createBackendClient} from '@/services/backend/backendClient';
import type {AppServices} from '@/services/types';
import {browserLinks} from './links';
import {browserShareSheet} from './shareSheet';

/** `?backend=<origin>` uses another backend, and `?backend=none` is a build without one. */
export function createSharingServices(
  query: URLSearchParams,
): Pick<AppServices, 'backend' | 'links' | 'shareSheet'> {
  const backendUrl =
    query.get('backend') ?? import.meta.env.VITE_BACKEND_URL ?? 'none';
  return {
    backend: backendUrl === 'none' ? null : createBackendClient(backendUrl),
    links: browserLinks,
    shareSheet: browserShareSheet,
  };
}
