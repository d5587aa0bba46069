import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { colors, spacing } from '../../theme';
import type { MeetingSummary } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { Column, SplitRow } from '../layout/Stack';
import { MeetingLocation } from '../meeting/MeetingLocation';

export function EnquiryMeetingCard({ meeting }: { meeting: MeetingSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })}>
      <Column gap={spacing.xs}>
        <SplitRow>
          <AppText variant="bodyStrong">{formatDateTime(meeting.at)}</AppText>
          <Icon name="chevron-forward" size={16} />
        </SplitRow>
        {!!meeting.notes && (
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={3}>
            {meeting.notes}
          </AppText>
        )}
        <MeetingLocation meeting={meeting} />
      </Column>
    </Card>
  );
}
