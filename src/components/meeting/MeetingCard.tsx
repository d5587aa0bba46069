import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MeetingLocation } from './MeetingLocation';
import { OutcomeBadge } from './OutcomeBadge';
import type { MeetingItem } from '../../hooks/meeting/useMeetings';
import { colors, spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { formatInterest } from '../../utils/enquiries';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { StatusBadge } from '../display/Badge';
import { Card, Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { Column, Row, SplitRow } from '../layout/Stack';

export function MeetingCard({ meeting }: { meeting: MeetingItem }): ReactNode {
  const navigation = useNavigation();
  const { id, companyName, contactName, at, lat, outcome, enquiries, upload } = meeting;
  return (
    <Card onPress={() => navigation.navigate('MeetingDetail', { meetingId: id })}>
      <Row gap={spacing.md}>
        <Avatar name={companyName} size={44} />
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {companyName}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
            {`${formatTime(at)} · ${contactName}`}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={16} />
      </Row>
      {lat === null && <MeetingLocation meeting={meeting} />}
      <Divider />
      <SplitRow>
        <Row isWrapping>
          <OutcomeBadge outcome={outcome} />
          {upload && <StatusBadge status={upload.currentRow.status} />}
        </Row>
        {enquiries[0] && (
          <AppText variant="caption" color={colors.textSecondary}>
            {formatInterest(enquiries[0])}
          </AppText>
        )}
      </SplitRow>
    </Card>
  );
}
