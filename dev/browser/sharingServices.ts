import type {AppServices} from '@/services/types';

export function createSharingServices(
  _query: URLSearchParams,
): Pick<AppServices, 'backend' | 'links' | 'shareSheet'> {
  return {
    backend: null,
    links: {
      getInitialUrl: async () => null,
      subscribe: () => () => {},
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    shareSheet: {shareContent: ({message}) => navigator.share({text: message})},
  };
}
