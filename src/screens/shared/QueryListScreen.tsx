import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';

export function QueryListScreen(): ReactNode {
  return (
    <Screen header={<ListHeader title="Queries" />}>
      <EmptyState icon="chatbubbles-outline" title="No queries" message="Queries appear here." />
    </Screen>
  );
}
