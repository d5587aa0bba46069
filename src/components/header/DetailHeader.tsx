import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton } from './BackButton';
import { GradientHeader } from './GradientHeader';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { useCompactFontScale } from '../display/useCompactFontScale';
import { Column, Row, SplitRow } from '../layout/Stack';

type Props = {
  title: string;
  subtitle?: string;
  image?: ReactNode;
  badge?: ReactNode;
  actions?: ReactNode;
  figures?: { value: string; label: string }[];
};

export function DetailHeader({
  title,
  subtitle,
  image,
  badge,
  actions,
  figures,
}: Props): ReactNode {
  const maxFontScale = useCompactFontScale();
  const isNarrow = useIsNarrowScreen();
  // On a narrow screen, a badge beside the title would wrap onto a line of its own.
  const isBadgeInToolbar = isNarrow && !image;
  return (
    <GradientHeader>
      <SplitRow style={styles.toolbar}>
        <BackButton color={colors.textInverse} />
        <Row gap={0}>
          {isBadgeInToolbar && <Row style={styles.toolbarBadge}>{badge}</Row>}
          {actions}
        </Row>
      </SplitRow>
      <Row gap={spacing.lg}>
        {image}
        <Column gap={2} isFlexible>
          <SplitRow>
            <AppText
              variant={isNarrow ? 'heading' : 'title'}
              role="heading"
              color={colors.textInverse}
              numberOfLines={isNarrow && figures ? 2 : 3}
            >
              {title}
            </AppText>
            {!image && !isBadgeInToolbar && badge}
          </SplitRow>
          {!!subtitle && (
            <AppText
              variant="bodySmall"
              maxFontSizeMultiplier={maxFontScale}
              color={colors.textInverse}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          )}
          {!!image && <Row style={styles.badge}>{badge}</Row>}
        </Column>
      </Row>
      {figures && (
        <SplitRow>
          {figures.map(({ value, label }) => (
            <Column key={label} gap={0} accessible style={styles.figure}>
              <AppText
                variant={isNarrow ? 'label' : 'heading'}
                maxFontSizeMultiplier={maxFontScale}
                color={colors.textInverse}
              >
                {value}
              </AppText>
              <AppText
                variant="caption"
                maxFontSizeMultiplier={maxFontScale}
                color={colors.textInverse}
                numberOfLines={1}
              >
                {label}
              </AppText>
            </Column>
          ))}
        </SplitRow>
      )}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginRight: -spacing.md, marginBottom: -spacing.md },
  toolbarBadge: { marginRight: spacing.md },
  badge: { marginTop: spacing.xs },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
