import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { colors, radius } from '../../theme';
import { type ChartSegment, positionSegments } from '../../utils/chartSegments';

const HEIGHT = 12;
const GAP_WIDTH = 2;

function formatPercentage(fraction: number): string {
  return `${fraction * 100}%`;
}

/** Shares of a total. Decorative: the caller shows the same values as text. */
export function SegmentedBar({ segments }: { segments: ChartSegment[] }): ReactNode {
  const positionedSegments = positionSegments(segments);
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={HEIGHT}>
        {positionedSegments.map(({ label, color, start, length }) => (
          <Rect
            key={label}
            x={formatPercentage(start)}
            width={formatPercentage(length)}
            height={HEIGHT}
            fill={color}
          />
        ))}
        {positionedSegments.slice(1).map(({ label, start }) => (
          <Rect
            key={label}
            x={formatPercentage(start)}
            width={GAP_WIDTH}
            height={HEIGHT}
            fill={colors.surface}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.chartTrack },
});
