import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg, Text as SvgText } from 'react-native-svg';

import { DashboardCard } from './DashboardCard';
import { WeekSheet } from './WeekSheet';
import { colors, fonts, spacing } from '../../theme';
import type { WeekCount } from '../../types/api';
import { sumBy } from '../../utils/counts';
import { formatPattern } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 20;

export function WeeklyReportsCard({ weeks }: { weeks: WeekCount[] }): ReactNode {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const totalCount = sumBy(weeks, ({ count }) => count);
  const maxCount = Math.max(...weeks.map(({ count }) => count));
  return (
    <DashboardCard
      title="Reports per week"
      caption={maxCount > 0 ? 'Last 8 weeks' : 'None in the last 8 weeks'}
      onViewAll={() => navigation.navigate('ReportList', {})}
    >
      {/* Eight bars are each narrower than a touch target, so the whole chart is one button. */}
      <Touchable
        aria-label={`Choose a week, ${formatCount(totalCount, 'report')} in all`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.chart}
      >
        {weeks.map((week, index) => (
          <WeekBar
            key={week.weekStart}
            count={week.count}
            maxCount={maxCount}
            isCurrent={index === weeks.length - 1}
            dateLabel={formatDateLabel(week, weeks[index - 1])}
          />
        ))}
      </Touchable>
      <WeekSheet
        isVisible={isSheetVisible}
        weeks={weeks}
        onSelect={(weekStart) => navigation.navigate('ReportList', { weekStart })}
        onClose={() => setIsSheetVisible(false)}
      />
    </DashboardCard>
  );
}

/** Names each month once, under its first week. */
function formatDateLabel({ weekStart }: WeekCount, previousWeek: WeekCount | undefined): string {
  const isSameMonth =
    previousWeek && formatPattern(previousWeek.weekStart, 'M') === formatPattern(weekStart, 'M');
  return formatPattern(weekStart, isSameMonth ? 'D' : 'D\nMMM');
}

type WeekBarProps = { count: number; maxCount: number; isCurrent: boolean; dateLabel: string };

function WeekBar({ count, maxCount, isCurrent, dateLabel }: WeekBarProps): ReactNode {
  const getBarHeight = (value: number): number =>
    Math.max(MIN_BAR_HEIGHT, (value / Math.max(maxCount, 1)) * MAX_BAR_HEIGHT);
  const plotHeight = VALUE_LABEL_HEIGHT + getBarHeight(maxCount);
  const barHeight = getBarHeight(count);
  const barColor = isCurrent ? colors.primary : colors.chartSeriesMuted;
  const textColor = isCurrent ? colors.primary : colors.textSecondary;
  return (
    <View aria-hidden style={styles.week}>
      <View style={styles.plot}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  week: { flex: 1, gap: spacing.xs },
  plot: { pointerEvents: 'none' },
  date: { textAlign: 'center' },
});
