import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { getErrorMessage, hasErrorKind } from '../../utils/apiError';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

type Props = { header: ReactNode; query: { error: Error | null; refetch(): unknown } };

/** The loading and error states of a screen whose record has not arrived. */
export function PendingScreen({ header, query }: Props): ReactNode {
  return (
    <Screen header={header}>
      <ScrollContent>
        <PendingContent query={query} />
      </ScrollContent>
    </Screen>
  );
}

function PendingContent({ query: { error, refetch } }: Pick<Props, 'query'>): ReactNode {
  const navigation = useNavigation();
  if (!error) return <Skeleton />;
  if (!hasErrorKind(error, 'rejected')) return <ErrorState error={error} onRetry={refetch} />;
  // A retry cannot change a 403 or 404 response.
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="warning"
      title="Not available"
      message={getErrorMessage(error)}
      action={{ label: 'Back', onPress: () => navigation.goBack() }}
    />
  );
}
