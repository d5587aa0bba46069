import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import type { ChecklistEntry, ParameterReading } from '../../types/api';
import { formatQuantity } from '../../utils/numbers';
import { formatRange } from '../../utils/ranges';
import { AppText } from '../display/AppText';
import { StatusBadge } from '../display/Badge';
import { RowCard } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { Section } from '../layout/Section';
import { Column } from '../layout/Stack';

export function ReportReadings({ readings }: { readings: ParameterReading[] }): ReactNode {
  if (readings.length === 0) return null;
  return (
    <Section title="Readings">
      <RowCard>
        {readings.map((reading) => (
          <ListRow
            key={reading.key}
            title={reading.label}
            subtitle={formatRange(reading)}
            trailing={
              <Column gap={spacing.xs} style={styles.value}>
                <AppText
                  variant="heading"
                  color={reading.outOfRange ? colors.warning : colors.textPrimary}
                >
                  {formatQuantity(reading.value, reading.unit)}
                </AppText>
                {reading.outOfRange && <StatusBadge status="out_of_range" />}
              </Column>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function ReportChecklist({ entries }: { entries: ChecklistEntry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title="Checklist">
      <RowCard>
        {entries.map(({ key, label, comment, result }) => (
          <ListRow
            key={key}
            title={label}
            subtitle={comment}
            trailing={<StatusBadge status={result} />}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'flex-end' },
});
