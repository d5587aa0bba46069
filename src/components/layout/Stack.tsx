import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

type Props = ViewProps & {
  gap?: number;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap = spacing.md, isFlexible, style, ...viewProps }: Props): ReactNode {
  return (
    <View
      style={[{ rowGap: gap, columnGap: gap }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = spacing.sm,
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

/** Puts its children at opposite ends, and on separate lines if they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.row, styles.wrapping, styles.split, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between', columnGap: spacing.sm, rowGap: spacing.xs },
});
