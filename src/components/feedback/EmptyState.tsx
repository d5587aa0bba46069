import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, type IconName, spacing, type Tone } from '../../theme';
import { getErrorMessage, hasErrorKind } from '../../utils/apiError';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { Column } from '../layout/Stack';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): unknown };
};

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Column
      gap={isNarrow ? spacing.lg : spacing.gutter}
      style={[styles.container, isNarrow && styles.narrowContainer]}
    >
      <IconTile icon={icon} tone={tone} size={isNarrow ? 72 : 112} isRound />
      <Column gap={spacing.sm}>
        <AppText variant={isNarrow ? 'heading' : 'title'} role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText
          variant={isNarrow ? 'bodySmall' : 'body'}
          color={colors.textSecondary}
          style={styles.text}
        >
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button variant="secondary" {...action} />
        </Column>
      )}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const isOffline = hasErrorKind(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? "You're offline" : "Couldn't load this"}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  narrowContainer: { padding: spacing.lg },
  action: { minWidth: 140 },
  text: { textAlign: 'center' },
});
