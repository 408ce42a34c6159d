import type {Links} from '@/services/types';

/** Clears the fragment, so that a reload does not open the link again. */
function consumeFragment(): string | null {
  const link = location.hash.slice(1);
  history.replaceState(null, '', location.pathname + location.search);
  return link || null;
}

/** A browser cannot register `caromline://`, so a link arrives as the fragment of the app's URL. */
export const browserLinks: Links = {
  getInitialUrl: async () => consumeFragment(),
  subscribe(listener) {
    const handleHashChange = () => {
      const link = consumeFragment();
      if (link) {
        listener(link);
      }
    };
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
