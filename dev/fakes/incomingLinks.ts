import type { IncomingLinks } from '../../src/types/device';

function readFragment(): string {
  return window.location.hash.slice(1);
}

/** The page's fragment stands in for a link from another app: `/#plenum://equipment/<id>`. */
export const fakeIncomingLinks: IncomingLinks = {
  getLaunchUrl: async () => readFragment() || null,
  addListener(listener) {
    const handleHashChange = (): void => listener(readFragment());
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};
