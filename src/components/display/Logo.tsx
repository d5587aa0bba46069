import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      strokeLinecap="round"
    >
      <Path d="M24 74a34 34 0 1 1 48 0" stroke={colors.brandTint} strokeWidth={10} />
      <Path d="M24 74A34 34 0 0 1 69.9 24" stroke={colors.chartSeries} strokeWidth={10} />
      <Path d="M48 50 60 35.7" stroke={colors.primaryDark} strokeWidth={6} />
      <Circle cx={48} cy={50} r={8} fill={colors.primaryDark} />
    </Svg>
  );
}
