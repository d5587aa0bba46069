import type { ReactNode } from 'react';

import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

type Props = { header: ReactNode; query: { error: Error | null; refetch(): unknown } };

/** The loading and error states of a screen whose record has not arrived. */
export function PendingScreen({ header, query }: Props): ReactNode {
  return (
    <Screen header={header}>
      <ScrollContent>
        {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}
      </ScrollContent>
    </Screen>
  );
}
