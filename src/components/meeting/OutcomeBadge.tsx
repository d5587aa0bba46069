import type { ReactNode } from 'react';

import type { EnquiryStatus } from '../../types/api';
import { Badge, StatusBadge } from '../display/Badge';

export function OutcomeBadge({ outcome }: { outcome: EnquiryStatus | null }): ReactNode {
  if (outcome) return <StatusBadge status={outcome} />;
  return <Badge label="No enquiry" icon="remove-circle" tone="neutral" />;
}
