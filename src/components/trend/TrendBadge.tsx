import type { ReactNode } from 'react';

import { drifts } from '../../theme';
import type { Trend } from '../../types/api';
import { isLatestOutOfRange } from '../../utils/trends';
import { Badge, StatusBadge } from '../display/Badge';

export function TrendBadge({ trend }: { trend: Trend }): ReactNode {
  if (trend.drift) return <Badge {...drifts[trend.drift]} />;
  return isLatestOutOfRange(trend) && <StatusBadge status="out_of_range" />;
}
