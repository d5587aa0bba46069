import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAction } from '../../hooks/data/useAction';
import { useProfileRefresh } from '../../hooks/session/useProfile';
import { colors, spacing } from '../../theme';
import type { User } from '../../types/api';
import { getLinkStatus, isAwaitingReview } from '../../utils/onboarding';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import type { EmptyStateProps } from '../feedback/EmptyState';
import { Column, Row } from '../layout/Stack';

function describeStatus(user: User): EmptyStateProps | null {
  switch (getLinkStatus(user)) {
    case 'pending':
      return {
        icon: 'hourglass',
        tone: 'warning',
        title: 'Waiting for approval',
        message: 'A coordinator is verifying your company and may call you.',
      };
    case 'unconfirmed':
      return {
        icon: 'hourglass',
        tone: 'warning',
        title: 'Waiting for confirmation',
        message:
          "Reports, edits and colleagues' queries open once a coordinator confirms it's you.",
      };
    case 'rejected':
      return {
        icon: 'close-circle',
        tone: 'danger',
        title: 'Not linked to a company',
        message: user.rejectReason,
      };
    default:
      return null;
  }
}

export function LinkStatusCard({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  const [checkStatus, isChecking] = useAction(useProfileRefresh());
  const status = describeStatus(user);
  if (!status) return null;
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconTile icon={status.icon} tone={status.tone} />
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong">{status.title}</AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {status.message}
          </AppText>
        </Column>
      </Row>
      <ConnectionBanner error={null} onRetry={checkStatus} />
      {isAwaitingReview(user) ? (
        <Button
          label="Check again"
          variant="secondary"
          isLoading={isChecking}
          onPress={checkStatus}
        />
      ) : (
        <Button label="Correct and ask again" onPress={() => navigation.navigate('ProfileForm')} />
      )}
    </Card>
  );
}
