import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, drifts, sizes, spacing, type StatusAppearance, statuses } from '../../theme';
import type { PreviousReport } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { selectFindings } from '../../utils/trends';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { RowCard } from '../display/Card';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { Column, Row } from '../layout/Stack';

// A longer list starts collapsed, because it would push the fields off the screen.
const MAX_EXPANDED_ITEM_COUNT = 3;

const DRIFT_DETAILS = {
  rising: 'Rose three times in a row; near or past its limit.',
  falling: 'Fell three times in a row; near or past its limit.',
};

/** Lists the previous report's failed and attention items and the drifting parameters. */
export function LastVisitCard({ report }: { report: PreviousReport }): ReactNode {
  const findings = selectFindings(report.checklist);
  const itemCount = findings.length + report.drifts.length;
  const [isExpanded, setIsExpanded] = useState(itemCount <= MAX_EXPANDED_ITEM_COUNT);
  if (itemCount === 0) return null;

  return (
    <RowCard>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={`${formatCount(itemCount, 'thing')} to check`}
          subtitle={`From the last visit, ${formatDate(report.submittedAt)}`}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        />
      </Touchable>
      {isExpanded &&
        findings.map(({ key, label, result, comment }) => (
          <FindingRow key={key} label={label} detail={comment} appearance={statuses[result]} />
        ))}
      {isExpanded &&
        report.drifts.map(({ key, label, drift }) => (
          <FindingRow
            key={key}
            label={label}
            detail={DRIFT_DETAILS[drift]}
            appearance={drifts[drift]}
          />
        ))}
    </RowCard>
  );
}

type RowProps = { label: string; detail: string; appearance: StatusAppearance };

function FindingRow({ label, detail, appearance }: RowProps): ReactNode {
  return (
    <Column accessible gap={2} style={styles.finding}>
      <Row>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <Badge {...appearance} />
      </Row>
      {!!detail && (
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {detail}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  finding: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  label: { flex: 1 },
});
