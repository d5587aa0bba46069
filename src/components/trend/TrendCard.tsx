import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ParameterSheet } from './ParameterSheet';
import { PendingCard } from './PendingCard';
import { TrendBadge } from './TrendBadge';
import { TrendChart } from './TrendChart';
import { useTrends } from '../../hooks/trend/useTrends';
import { colors, sizes, spacing } from '../../theme';
import { describeTrend, findDefaultTrend, formatLatestReading } from '../../utils/trends';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card, RowCard } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconText } from '../display/IconText';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Column, Row } from '../layout/Stack';

export function TrendCard({ equipmentId }: { equipmentId: string }): ReactNode {
  const query = useTrends(equipmentId);
  const [selectedKey, setSelectedKey] = useState<string>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const trends = query.data;
  if (!trends) return <PendingCard title="Trends" query={query} contentHeight={220} />;

  const trend = trends.find(({ key }) => key === selectedKey) ?? findDefaultTrend(trends);
  if (!trend)
    return (
      <RowCard>
        <ListRow
          leading={<IconTile icon="analytics-outline" />}
          title="No readings yet"
          subtitle="Each service report adds its readings to a chart here."
        />
      </RowCard>
    );

  const guidance =
    trend.readings.length === 1
      ? 'One reading so far; the next visit starts the line.'
      : 'Tap a point to open its report.';
  return (
    <>
      <Card style={styles.card}>
        <Touchable
          accessibilityHint="Chooses another parameter"
          onPress={() => setIsSheetVisible(true)}
          style={styles.header}
        >
          <Column gap={0} style={styles.title}>
            <Row gap={spacing.xs}>
              <AppText variant="bodyStrong" style={styles.title}>
                {trend.label}
              </AppText>
              <Icon name="chevron-down" size={16} color={colors.textPrimary} />
            </Row>
            <AppText variant="caption" color={colors.textSecondary}>
              {formatLatestReading(trend)}
            </AppText>
          </Column>
          <TrendBadge trend={trend} />
        </Touchable>
        <TrendChart trend={trend} />
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {`${describeTrend(trend)} ${guidance}`}
        </AppText>
        {trend.hasUnitChanged && (
          <IconText icon="information-circle-outline">
            Earlier readings used another unit of measurement and are left out.
          </IconText>
        )}
      </Card>
      <ParameterSheet
        isVisible={isSheetVisible}
        trends={trends}
        selectedKey={trend.key}
        onSelect={setSelectedKey}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
