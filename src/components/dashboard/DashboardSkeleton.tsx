import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Stack';

const BAR_HEIGHTS = [48, 64, 56, 80, 72, 44, 88, 96];

export function DashboardSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      <Card>
        <View style={[styles.line, styles.title]} />
        <Row gap={spacing.gutter}>
          <View style={styles.ring} />
          <Column gap={spacing.gutter} isFlexible>
            <View style={styles.line} />
            <View style={styles.line} />
            <View style={styles.line} />
          </Column>
        </Row>
      </Card>
      <Card>
        <View style={[styles.line, styles.title]} />
        <Row gap={spacing.md} style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { height: 14, borderRadius: radius.control, backgroundColor: colors.chartTrack },
  title: { width: '45%', marginBottom: spacing.sm },
  ring: {
    width: 124,
    height: 124,
    borderWidth: 14,
    borderColor: colors.chartTrack,
    borderRadius: radius.round,
  },
  bars: { alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 6, backgroundColor: colors.chartTrack },
});
