import type { ReactNode } from 'react';

import { colors } from '../../theme';
import type { HoursCorrection } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatQuantity } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { TimelineItem } from '../display/TimelineItem';
import { SplitRow } from '../layout/Stack';

type Props = { correction: HoursCorrection; isFirst: boolean; isLast: boolean };

export function HoursCorrectionItem({ correction, ...position }: Props): ReactNode {
  const { previousHours, runningHours, reason, authorName, recordedAt } = correction;
  const change = `${formatQuantity(previousHours, 'h')} to ${formatQuantity(runningHours, 'h')}`;
  return (
    <TimelineItem {...position} tone="warning">
      <SplitRow>
        <AppText variant="bodyStrong">Hours corrected</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatDate(recordedAt)}
        </AppText>
      </SplitRow>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {reason}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {`${authorName} · ${change}`}
      </AppText>
    </TimelineItem>
  );
}
