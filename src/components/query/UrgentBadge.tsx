import type { ReactNode } from 'react';

import { Badge } from '../display/Badge';

export function UrgentBadge(): ReactNode {
  return <Badge label="Urgent" icon="flash" tone="danger" />;
}
