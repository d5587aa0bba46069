import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';

export function MeetingListScreen(): ReactNode {
  return (
    <Screen header={<ListHeader title="Meetings" />}>
      <EmptyState icon="people-outline" title="No meetings" message="Meetings appear here." />
    </Screen>
  );
}
