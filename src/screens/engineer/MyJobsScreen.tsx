import type { ReactNode } from 'react';

import { AssignmentCard } from '../../components/assignment/AssignmentCard';
import { ListHeader } from '../../components/header/ListHeader';
import { ScanLabelButton } from '../../components/label/ScanLabelButton';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/upload/SyncBanner';
import { useAgenda } from '../../hooks/assignment/useAgenda';
import { colors } from '../../theme';
import { type AgendaItem, getAgendaGroup } from '../../utils/agenda';

function getGroup(item: AgendaItem): { title: string; color?: string } {
  const { title, isUrgent } = getAgendaGroup(item);
  return { title, color: isUrgent ? colors.danger : undefined };
}

export function MyJobsScreen(): ReactNode {
  const { query, uploads } = useAgenda();
  return (
    <Screen
      header={
        <ListHeader title="My Jobs" actions={<ScanLabelButton color={colors.textInverse} />} />
      }
    >
      <ListLayout
        query={query}
        renderItem={(item) => <AssignmentCard item={item} />}
        getGroup={getGroup}
        banner={
          uploads.length > 0 ? (
            <SyncBanner rows={uploads.map(({ currentRow }) => currentRow)} noun="report" />
          ) : undefined
        }
        empty={{
          icon: 'checkmark-done-outline',
          title: 'No open jobs',
          message: 'Jobs that your coordinator assigns to you appear here.',
          action: { label: 'Check for new jobs', onPress: query.refetch },
        }}
      />
    </Screen>
  );
}
