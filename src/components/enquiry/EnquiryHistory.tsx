import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, statuses } from '../../theme';
import type { Enquiry } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { TimelineItem } from '../display/TimelineItem';

/** The status changes, newest first, followed by the enquiry's creation. */
export function EnquiryHistory({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { statusChanges, reopenedFromId, meeting, createdAt } = enquiry;
  return (
    <View>
      {[...statusChanges].reverse().map(({ id, fromStatus, toStatus, note, byName, at }, index) => (
        <TimelineItem key={id} tone={statuses[toStatus].tone} isFirst={index === 0} isLast={false}>
          <AppText variant="bodyStrong">
            {`${statuses[fromStatus].label} → ${statuses[toStatus].label}`}
          </AppText>
          {!!note && (
            <AppText variant="bodySmall" color={colors.textSecondary} selectable>
              {note}
            </AppText>
          )}
          <Attribution name={byName} at={at} />
        </TimelineItem>
      ))}
      <TimelineItem tone="info" isFirst={statusChanges.length === 0} isLast>
        <AppText variant="bodyStrong">
          {reopenedFromId ? 'Enquiry reopened' : 'Enquiry created'}
        </AppText>
        <Attribution name={meeting.salesEngineerName} at={createdAt} />
      </TimelineItem>
    </View>
  );
}

function Attribution({ name, at }: { name: string; at: string }): ReactNode {
  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {`${name} · ${formatDateTime(at)}`}
    </AppText>
  );
}
