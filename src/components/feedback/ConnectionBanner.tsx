import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { useIsOnline } from '../../context/connectivityStore';

type Props = { error: Error | null; onRetry(): unknown };

/** Explains why the content below it comes from the cache. */
export function ConnectionBanner({ error, onRetry }: Props): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <Banner tone="warning" icon="cloud-offline-outline" message="Offline. Showing saved data." />
    );
  if (error)
    return (
      <Banner
        tone="warning"
        icon="refresh"
        message="Couldn't refresh. Tap to try again."
        onPress={onRetry}
      />
    );
  return null;
}
