import type { ReactNode } from 'react';

import { type StatusAppearance, statuses } from '../../theme';
import type { LinkStatus } from '../../utils/onboarding';
import { Badge } from '../display/Badge';

const APPEARANCES: Record<LinkStatus, StatusAppearance> = {
  pending: statuses.pending,
  rejected: statuses.rejected,
  unconfirmed: { label: 'To confirm', icon: 'link', tone: 'info' },
  confirmed: statuses.approved,
};

export function LinkStatusBadge({ status }: { status: LinkStatus | null }): ReactNode {
  return status && <Badge {...APPEARANCES[status]} />;
}
