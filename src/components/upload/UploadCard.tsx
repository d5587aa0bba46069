import type { ReactNode } from 'react';

import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, type IconName, spacing } from '../../theme';
import type { QueueRow } from '../../types/sync';
import { isBlocked } from '../../utils/queue';
import { AppText } from '../display/AppText';
import { StatusBadge } from '../display/Badge';
import { Card } from '../display/Card';
import { IconText } from '../display/IconText';
import { IconTile } from '../display/IconTile';
import { Column, Row, SplitRow } from '../layout/Stack';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  row: QueueRow;
  children: ReactNode;
};

export function UploadCard({ icon, title, subtitle, row, children }: Props): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const isRetrying = !isBlocked(row) && (row.attemptCount > 0 || row.error !== null);
  return (
    <Card>
      <Row gap={spacing.md}>
        {!isNarrow && <IconTile icon={icon} tone={isBlocked(row) ? 'danger' : 'info'} />}
        <Column gap={0} isFlexible>
          <SplitRow>
            <AppText variant="bodyStrong">{title}</AppText>
            <StatusBadge status={row.status} />
          </SplitRow>
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        </Column>
      </Row>
      {isRetrying && (
        <IconText icon="refresh" variant="caption">
          {`${row.error?.message ?? 'The server is not responding.'} Plenum keeps trying.`}
        </IconText>
      )}
      {children}
    </Card>
  );
}
