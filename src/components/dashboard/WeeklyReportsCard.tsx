import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg, Text as SvgText } from 'react-native-svg';

import { DashboardCard } from './DashboardCard';
import { colors, fonts, spacing } from '../../theme';
import type { WeekCount } from '../../types/api';
import { formatPattern, formatWeek } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 20;

export function WeeklyReportsCard({ weeks }: { weeks: WeekCount[] }): ReactNode {
  const navigation = useNavigation();
  const maxCount = Math.max(...weeks.map(({ count }) => count));
  return (
    <DashboardCard
      title="Reports per week"
      caption={maxCount > 0 ? 'Last 8 weeks' : 'None in the last 8 weeks'}
      onViewAll={() => navigation.navigate('ReportList', {})}
    >
      <View style={styles.chart}>
        {weeks.map((week, index) => (
          <WeekBar
            key={week.weekStart}
            {...week}
            maxCount={maxCount}
            isCurrent={index === weeks.length - 1}
            dateLabel={formatDateLabel(week, weeks[index - 1])}
          />
        ))}
      </View>
    </DashboardCard>
  );
}

/** Names each month once, under its first week. */
function formatDateLabel({ weekStart }: WeekCount, previousWeek: WeekCount | undefined): string {
  const isSameMonth =
    previousWeek && formatPattern(previousWeek.weekStart, 'M') === formatPattern(weekStart, 'M');
  return formatPattern(weekStart, isSameMonth ? 'D' : 'D\nMMM');
}

type WeekBarProps = WeekCount & { maxCount: number; isCurrent: boolean; dateLabel: string };

function WeekBar({ weekStart, count, maxCount, isCurrent, dateLabel }: WeekBarProps): ReactNode {
  const navigation = useNavigation();
  const getBarHeight = (value: number): number =>
    Math.max(MIN_BAR_HEIGHT, (value / Math.max(maxCount, 1)) * MAX_BAR_HEIGHT);
  const plotHeight = VALUE_LABEL_HEIGHT + getBarHeight(maxCount);
  const barHeight = getBarHeight(count);
  const barColor = isCurrent ? colors.primary : colors.chartSeriesMuted;
  const textColor = isCurrent ? colors.primary : colors.textSecondary;
  return (
    <Touchable
      aria-label={`${formatWeek(weekStart)}: ${formatCount(count, 'report')}`}
      onPress={() => navigation.navigate('ReportList', { weekStart })}
      style={styles.week}
    >
      <View aria-hidden style={styles.plot}>
        <Svg width="100%" height={plotHeight}>
          <SvgText
            x="50%"
            y={plotHeight - barHeight - 6}
            textAnchor="middle"
            fontFamily={fonts.semiBold}
            fontSize={maxCount < 1000 ? 13 : 11}
            fill={textColor}
          >
            {String(count)}
          </SvgText>
          <Rect
            x="18%"
            y={plotHeight - barHeight}
            width="64%"
            height={barHeight}
            rx={Math.min(6, barHeight / 2)}
            fill={count > 0 ? barColor : colors.divider}
          />
        </Svg>
      </View>
      <AppText variant="caption" color={textColor} maxFontSizeMultiplier={1.15} style={styles.date}>
        {dateLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  week: { flex: 1, gap: spacing.xs },
  plot: { pointerEvents: 'none' },
  date: { textAlign: 'center' },
});
