import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';

import { colors, fonts, tones } from '../../theme';
import type { Trend, TrendReading } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { calculateValueAxis } from '../../utils/trends';

export const AXIS_WIDTH = 30;
export const PLOT_HEIGHT = 136;
// The margins hold the values above the highest point and below the lowest.
const TOP_Y = 22;
const BOTTOM_Y = PLOT_HEIGHT - 22;
const FONT_SIZE = 12;
const DIGIT_HEIGHT = 9;
const VALUE_LABEL_GAP = 10;
const CHARACTER_WIDTH_EM = 0.62;

type Props = { width: number; range: Pick<Trend, 'min' | 'max'>; readings: TrendReading[] };

/** Draws the range as a band, and each reading in the centre of an equally wide column. */
export function TrendPlot({ width, range, readings }: Props): ReactNode {
  const values = readings.map(({ value }) => value);
  const { bottom, top } = calculateValueAxis(values, range);
  const columnWidth = (width - AXIS_WIDTH) / readings.length;
  const getX = (index: number): number => AXIS_WIDTH + (index + 0.5) * columnWidth;
  const getY = (value: number): number =>
    TOP_Y + ((top - value) / (top - bottom)) * (BOTTOM_Y - TOP_Y);

  const { min, max } = range;
  const bandTopY = getY(max ?? top);
  const bandHeight = getY(min ?? bottom) - bandTopY;
  // Separates the limits' labels when a reading far outside the range compresses the band.
  const labelOffset = Math.max(0, FONT_SIZE - bandHeight) / 2;
  // A value is written below its point if a limit line would cross it above.
  const getValueLabelY = (value: number): number => {
    const y = getY(value);
    const isCrossed = [min, max].some(
      (limit) => limit !== null && limit > value && y - getY(limit) < VALUE_LABEL_GAP + FONT_SIZE,
    );
    return isCrossed ? y + VALUE_LABEL_GAP + DIGIT_HEIGHT : y - VALUE_LABEL_GAP;
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {(min !== null || max !== null) && (
        <Rect
          x={AXIS_WIDTH}
          y={bandTopY}
          width={width - AXIS_WIDTH}
          height={bandHeight}
          fill={tones.success.tint}
          fillOpacity={0.5}
        />
      )}
      {max !== null && <Limit value={max} y={getY(max)} labelOffset={-labelOffset} width={width} />}
      {min !== null && <Limit value={min} y={getY(min)} labelOffset={labelOffset} width={width} />}
      {values.length > 1 && (
        <Polyline
          points={values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ')}
          fill="none"
          stroke={colors.chartSeries}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      )}
      {readings.map(({ reportId, value, outOfRange }, index) => (
        <G key={reportId}>
          <Circle
            cx={getX(index)}
            cy={getY(value)}
            r={4.5}
            fill={outOfRange ? colors.warning : colors.surface}
            stroke={outOfRange ? colors.warning : colors.chartSeries}
            strokeWidth={2.5}
          />
          <Text
            x={getX(index)}
            y={getValueLabelY(value)}
            textAnchor="middle"
            fontFamily={fonts.semiBold}
            fontSize={fitFontSize(value, columnWidth)}
            fill={outOfRange ? colors.warning : colors.textPrimary}
          >
            {formatNumber(value)}
          </Text>
        </G>
      ))}
    </Svg>
  );
}

type LimitProps = { value: number; y: number; labelOffset: number; width: number };

function Limit({ value, y, labelOffset, width }: LimitProps): ReactNode {
  return (
    <G>
      <Line
        x1={AXIS_WIDTH}
        x2={width}
        y1={y}
        y2={y}
        stroke={colors.warning}
        strokeOpacity={0.6}
        strokeDasharray="4 4"
      />
      <Text
        x={0}
        y={y + labelOffset + DIGIT_HEIGHT / 2}
        fontFamily={fonts.medium}
        fontSize={fitFontSize(value, AXIS_WIDTH)}
        fill={colors.textSecondary}
      >
        {formatNumber(value)}
      </Text>
    </G>
  );
}

function fitFontSize(value: number, maxWidth: number): number {
  return Math.min(FONT_SIZE, maxWidth / (formatNumber(value).length * CHARACTER_WIDTH_EM));
}
