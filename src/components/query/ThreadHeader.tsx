import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../context/UserContext';
import { useIsKeyboardVisible } from '../../hooks/layout/useIsKeyboardVisible';
import { useQueryClosure } from '../../hooks/query/useQueryActions';
import type { Job, Query } from '../../types/api';
import { formatShortDate, getRelativeDayName } from '../../utils/dates';
import { toEquipmentOption } from '../../utils/selectOptions';
import { Button } from '../controls/Button';
import { StatusBadge } from '../display/Badge';
import { PlainHeader } from '../header/PlainHeader';
import { Row } from '../layout/Stack';

type Props = { query: Query; jobs: Job[] };

export function ThreadHeader({ query, jobs }: Props): ReactNode {
  const user = useCurrentUser();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { status, createdAt } = query;
  const dayText = getRelativeDayName(createdAt)?.toLowerCase() ?? formatShortDate(createdAt);
  return (
    <PlainHeader
      title={query.subject}
      subtitle={`${query.isUrgent ? 'Urgent · ' : ''}Raised ${dayText}`}
      badge={<StatusBadge status={status} />}
    >
      {user.role === 'coordinator' && !isKeyboardVisible && (
        <CoordinatorActions query={query} jobs={jobs} />
      )}
    </PlainHeader>
  );
}

function CoordinatorActions({ query, jobs }: Props): ReactNode {
  const navigation = useNavigation();
  const [closeQuery] = useQueryClosure(query.id);
  const { equipment } = query;
  const isServiceable = equipment !== null && equipment.status !== 'decommissioned';
  const isClosed = query.status === 'closed';
  const isAwaitingJob = !isClosed && jobs.every(({ status }) => status === 'cancelled');
  if (isClosed && !isServiceable) return null;
  return (
    <Row>
      {!isClosed && (
        <Button label="Close query" variant="secondary" isFlexible onPress={closeQuery} />
      )}
      {isServiceable && (
        <Button
          label="Create job"
          variant={isAwaitingJob ? 'primary' : 'secondary'}
          isFlexible
          onPress={() =>
            navigation.navigate('JobForm', {
              equipment: toEquipmentOption(equipment),
              type: query.isUrgent ? 'breakdown' : 'preventive',
              description: query.messages[0]?.body,
              sourceQueryId: query.id,
            })
          }
        />
      )}
    </Row>
  );
}
