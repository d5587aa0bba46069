import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '../../theme';
import { type ChartSegment, positionSegments } from '../../utils/chartSegments';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

const SIZE = 124;
const THICKNESS = 14;
const GAP_LENGTH = 2;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: THICKNESS };
// Larger text would overlap the ring.
const MAX_CENTER_FONT_SCALE = 1.15;

type Props = { segments: ChartSegment[]; value: string; label: string; onPress(): void };

/** Shares of a total around one figure. The caller shows the segments' values as text. */
export function DonutChart({ segments, value, label, onPress }: Props): ReactNode {
  const arcs = positionSegments(segments);
  const gapLength = arcs.length > 1 ? GAP_LENGTH : 0;
  return (
    <Touchable aria-label={`${value} ${label}`} onPress={onPress} style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {arcs.length === 0 && <Circle {...RING} stroke={colors.chartTrack} />}
          {arcs.map((arc) => (
            <Circle
              key={arc.label}
              {...RING}
              stroke={arc.color}
              strokeDasharray={[arc.length * CIRCUMFERENCE - gapLength, CIRCUMFERENCE]}
              transform={`rotate(${arc.start * 360 - 90} ${CENTER} ${CENTER})`}
            />
          ))}
        </Svg>
      </View>
      <AppText variant="title" maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', pointerEvents: 'none' },
});
