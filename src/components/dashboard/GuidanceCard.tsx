import type { ReactNode } from 'react';

import { colors, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import type { EmptyStateProps } from '../feedback/EmptyState';
import { Column, Row } from '../layout/Stack';

/** An empty state that is compact enough to leave the charts around it in view. */
export function GuidanceCard({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconTile icon={icon} tone={tone} isRound />
        <Column isFlexible>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </Column>
      </Row>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
