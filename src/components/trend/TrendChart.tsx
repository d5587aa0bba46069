import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AXIS_WIDTH, PLOT_HEIGHT, TrendPlot } from './TrendPlot';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import type { Trend } from '../../types/api';
import { formatPattern } from '../../utils/dates';
import { describeReading } from '../../utils/trends';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Stack';

// The width on a 320-point screen; used until the chart is measured.
const INITIAL_WIDTH = 248;

/** Shows as many readings as fit at one touch target each, and pages through the others. */
export function TrendChart({ trend }: { trend: Trend }): ReactNode {
  const navigation = useNavigation();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // Page 0 has the latest readings.
  const [pageIndexByKey, setPageIndexByKey] = useState(new Map<string, number>());

  const width = measuredWidth || INITIAL_WIDTH;
  const readingCount = trend.readings.length;
  const pageSize = Math.max(1, Math.floor((width - AXIS_WIDTH) / sizes.touchTarget));
  const lastPageIndex = Math.ceil(readingCount / pageSize) - 1;
  const pageIndex = Math.min(pageIndexByKey.get(trend.key) ?? 0, lastPageIndex);
  const startIndex = Math.max(0, readingCount - (pageIndex + 1) * pageSize);
  const readings = trend.readings.slice(startIndex, startIndex + pageSize);
  const showPage = (index: number): void =>
    setPageIndexByKey(new Map(pageIndexByKey).set(trend.key, index));

  return (
    <View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.plot}>
        <TrendPlot width={width} range={trend} readings={readings} />
      </View>
      <Row gap={0} style={styles.columns}>
        {readings.map((reading) => (
          <Touchable
            key={reading.reportId}
            aria-label={describeReading(reading, trend.unit)}
            accessibilityHint="Opens the report"
            onPress={() => navigation.navigate('ReportDetail', { reportId: reading.reportId })}
            style={styles.column}
          >
            <AppText
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.date}
            >
              {formatPattern(reading.submittedAt, 'D MMM\nYYYY')}
            </AppText>
          </Touchable>
        ))}
      </Row>
      {lastPageIndex > 0 && (
        <Row style={styles.pager}>
          <View style={styles.pagerButton}>
            {pageIndex < lastPageIndex && (
              <IconButton
                icon="chevron-back"
                label="Earlier readings"
                onPress={() => showPage(pageIndex + 1)}
              />
            )}
          </View>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            aria-live="polite"
            style={styles.pageLabel}
          >
            {`Visits ${startIndex + 1} to ${startIndex + readings.length} of ${readingCount}`}
          </AppText>
          <View style={styles.pagerButton}>
            {pageIndex > 0 && (
              <IconButton
                icon="chevron-forward"
                label="Later readings"
                onPress={() => showPage(pageIndex - 1)}
              />
            )}
          </View>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: 0 },
  columns: { marginLeft: AXIS_WIDTH, alignItems: 'stretch' },
  column: { flex: 1, paddingTop: PLOT_HEIGHT },
  date: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
  pager: { marginBottom: -spacing.sm },
  pagerButton: { width: sizes.touchTarget },
  pageLabel: { flex: 1, textAlign: 'center' },
});
