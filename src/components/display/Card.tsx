import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, shadows, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

type Props = {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ onPress, style, ...props }: Props): ReactNode {
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A card whose children are rows separated by dividers. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  rows: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.divider },
});
