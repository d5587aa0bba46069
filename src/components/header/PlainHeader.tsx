import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Stack';

type Props = {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
};

/** The white header of forms and task screens. */
export function PlainHeader({ title, subtitle, badge, actions, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  // On a narrow screen, a badge beside the title would leave it room for one word a line.
  const isBadgeBelowTitle = useIsNarrowScreen();
  return (
    <Column gap={spacing.sm} style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <FocusedStatusBar style="dark" />
      <Row gap={spacing.xs}>
        <BackButton />
        <Column gap={0} isFlexible>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <Row>
            {isBadgeBelowTitle && badge}
            {!!subtitle && (
              <AppText
                variant="caption"
                color={colors.textSecondary}
                numberOfLines={2}
                style={styles.subtitle}
              >
                {subtitle}
              </AppText>
            )}
          </Row>
        </Column>
        {!isBadgeBelowTitle && badge}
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
  subtitle: { flex: 1 },
});
