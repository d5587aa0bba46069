import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, type Tone, tones } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Stack';

type Props = {
  tone: Tone;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  onPress?(): void;
};

/** Consecutive items form one card, so that a virtualised list can render a long timeline. */
export function TimelineItem({ tone, isFirst, isLast, children, onPress }: Props): ReactNode {
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.upperLine, !isFirst && styles.line]} />
        <View style={[styles.dot, { backgroundColor: tones[tone].solid }]} />
        <View style={[styles.lowerLine, !isLast && styles.line]} />
      </View>
      <Column gap={spacing.xs} isFlexible style={styles.content}>
        {children}
      </Column>
    </>
  );
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstItem: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  upperLine: { height: 5 },
  lowerLine: { flex: 1 },
  line: { width: 2, backgroundColor: colors.divider },
  content: { paddingBottom: spacing.lg },
});
