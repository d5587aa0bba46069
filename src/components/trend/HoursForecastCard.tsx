import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PendingCard } from './PendingCard';
import { useHoursForecast } from '../../hooks/trend/useTrends';
import { colors, spacing } from '../../theme';
import { formatShortDate, getRelativeDayName } from '../../utils/dates';
import { formatQuantity } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { Card, RowCard } from '../display/Card';
import { IconText } from '../display/IconText';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Column, Row, SplitRow } from '../layout/Stack';

export function HoursForecastCard({ equipmentId }: { equipmentId: string }): ReactNode {
  const query = useHoursForecast(equipmentId);
  if (!query.data) return <PendingCard title="Hours forecast" query={query} contentHeight={96} />;

  const { estimatedOn, hoursPerDay, hoursToday, hoursAtNextService, isLatestReadingIgnored } =
    query.data;
  if (hoursPerDay === null)
    return (
      <RowCard>
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title="No hours forecast yet"
          subtitle="It needs two readings of the same meter, a week or more apart."
        />
      </RowCard>
    );

  return (
    <Card>
      <SplitRow>
        <AppText variant="bodyStrong" role="heading">
          Hours forecast
        </AppText>
        <Badge label="Estimates" icon="calculator" tone="neutral" />
      </SplitRow>
      <Row gap={spacing.md} isWrapping>
        <Estimate label="Per day" hours={hoursPerDay} />
        <Estimate
          label={getRelativeDayName(estimatedOn) ?? formatShortDate(estimatedOn)}
          hours={hoursToday}
        />
        <Estimate label="At next service" hours={hoursAtNextService} />
      </Row>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {hoursToday === null
          ? "The average between recent meter readings; nothing is projected while the unit isn't running."
          : 'The last meter reading plus the daily average between recent readings, leaving out corrections and meter changes.'}
      </AppText>
      {isLatestReadingIgnored && (
        <IconText icon="warning" color={colors.warning}>
          The latest reading looks mistyped and is left out. A coordinator can correct it.
        </IconText>
      )}
    </Card>
  );
}

function Estimate({ label, hours }: { label: string; hours: number | null }): ReactNode {
  if (hours === null) return null;
  return (
    <Column accessible gap={0} style={styles.estimate}>
      <AppText variant="heading">{formatQuantity(hours, 'h')}</AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  estimate: { flexGrow: 1 },
});
