import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, statuses, tones } from '../../theme';
import type { EnquiryStatus, EnquiryStatusCount } from '../../types/api';
import { formatCompactMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column, Row, SplitRow } from '../layout/Stack';

type Props = { title: string; counts: EnquiryStatusCount[] };

function getColor(status: EnquiryStatus): string {
  return tones[statuses[status].tone].solid;
}

/** The total budget of `counts`, with each status's share if there are several. */
export function PipelineCard({ title, counts }: Props): ReactNode {
  const totalValue = counts.reduce((total, { value }) => total + value, 0);
  const totalCount = counts.reduce((total, { count }) => total + count, 0);
  const shares = counts.filter(({ value }) => value > 0);
  return (
    <Card>
      <Column gap={0} accessible>
        <SplitRow>
          <AppText variant="label" color={colors.textSecondary}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {formatCount(totalCount, 'enquiry', 'enquiries')}
          </AppText>
        </SplitRow>
        <AppText variant="display">{formatCompactMoney(totalValue)}</AppText>
      </Column>
      {shares.length > 1 && (
        <>
          <View style={styles.bar}>
            {shares.map(({ status, value }) => (
              <View key={status} style={{ flex: value, backgroundColor: getColor(status) }} />
            ))}
          </View>
          <SplitRow>
            {shares.map(({ status, value }) => (
              <Column key={status} gap={0} accessible>
                <Row gap={spacing.xs}>
                  <View style={[styles.dot, { backgroundColor: getColor(status) }]} />
                  <AppText variant="caption" color={colors.textSecondary}>
                    {statuses[status].label}
                  </AppText>
                </Row>
                <AppText variant="caption">{formatCompactMoney(value)}</AppText>
              </Column>
            ))}
          </SplitRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: radius.round },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
