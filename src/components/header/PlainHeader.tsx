import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { colors, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Stack';

type Props = { title: string; subtitle?: string; actions?: ReactNode; children?: ReactNode };

/** The white header of forms and task screens. */
export function PlainHeader({ title, subtitle, actions, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Column gap={spacing.sm} style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <FocusedStatusBar style="dark" />
      <Row gap={spacing.xs}>
        <BackButton />
        <Column gap={0} isFlexible>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
