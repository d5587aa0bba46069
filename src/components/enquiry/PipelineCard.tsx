import type { ReactNode } from 'react';

import { colors, spacing } from '../../theme';
import type { EnquiryStatusCount } from '../../types/api';
import { sumBy, sumCounts } from '../../utils/counts';
import { formatCompactMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import { LegendDot } from '../chart/ChartLegend';
import { SegmentedBar } from '../chart/SegmentedBar';
import { buildStatusSegment } from '../chart/statusSegment';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column, Row, SplitRow } from '../layout/Stack';

type Props = { title: string; counts: EnquiryStatusCount[] };

/** The total budget of `counts`, with each status's share if there are several. */
export function PipelineCard({ title, counts }: Props): ReactNode {
  const totalValue = sumBy(counts, ({ value }) => value);
  const totalCount = sumCounts(counts);
  const segments = counts
    .filter(({ value }) => value > 0)
    .map(({ status, value }) => buildStatusSegment(status, value));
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
      {segments.length > 1 && (
        <>
          <SegmentedBar segments={segments} />
          <SplitRow>
            {segments.map(({ label, value, color }) => (
              <Column key={label} gap={0} accessible>
                <Row gap={spacing.xs}>
                  <LegendDot color={color} />
                  <AppText variant="caption" color={colors.textSecondary}>
                    {label}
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
