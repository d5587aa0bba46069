import type { ReactNode } from 'react';

import { statuses } from '../../theme';
import type { ReportSummary } from '../../types/api';
import { formatCount } from '../../utils/numbers';
import { Badge } from '../display/Badge';

export function FindingBadges({ report }: { report: ReportSummary }): ReactNode {
  const { failedCount, attentionCount, outOfRangeCount } = report;
  return (
    <>
      {failedCount > 0 && <Badge {...statuses.failed} label={`${failedCount} failed`} />}
      {attentionCount > 0 && (
        <Badge
          {...statuses.attention}
          label={formatCount(attentionCount, 'needs attention', 'need attention')}
        />
      )}
      {outOfRangeCount > 0 && (
        <Badge {...statuses.out_of_range} label={`${outOfRangeCount} out of range`} />
      )}
    </>
  );
}
