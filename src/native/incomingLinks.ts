import { addEventListener, getInitialURL } from 'expo-linking';

import type { IncomingLinks } from '../types/device';

export const incomingLinks: IncomingLinks = {
  getLaunchUrl: getInitialURL,
  addListener(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
