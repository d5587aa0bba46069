import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme';

const FRAME_WIDTH_RATIO = 0.62;
const CORNER_MARKS_PATH = 'M1 18V1H18 M82 1H99V18 M99 82V99H82 M18 99H1V82';

type Props = { above: ReactNode; below: ReactNode };

/** Dims the camera preview around a square frame. */
export function Viewfinder({ above, below }: Props): ReactNode {
  const frameSize = Math.round(useWindowDimensions().width * FRAME_WIDTH_RATIO);
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.above}>
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        {above}
      </View>
      <View style={styles.frameRow}>
        <View style={[styles.side, styles.scrim]} />
        <Svg aria-hidden width={frameSize} height={frameSize} viewBox="0 0 100 100">
          <Path d={CORNER_MARKS_PATH} fill="none" stroke={colors.textInverse} strokeWidth={2} />
        </Svg>
        <View style={[styles.side, styles.scrim]} />
      </View>
      <View style={styles.below}>
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        {below}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.backdrop, opacity: 0.7 },
  above: { flex: 2, justifyContent: 'flex-end' },
  frameRow: { flexDirection: 'row' },
  side: { flex: 1 },
  below: { flex: 3, alignItems: 'center', justifyContent: 'center' },
});
