import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';

export function JobListScreen(): ReactNode {
  return (
    <Screen header={<ListHeader title="Jobs" />}>
      <EmptyState icon="construct-outline" title="No jobs" message="Jobs appear here." />
    </Screen>
  );
}
