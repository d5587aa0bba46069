import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FindingBadges } from './FindingBadges';
import { useCurrentUser } from '../../context/UserContext';
import { colors, jobTypes, spacing } from '../../theme';
import type { ReportSummary } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';

export function ReportRow({ report }: { report: ReportSummary }): ReactNode {
  const navigation = useNavigation();
  const isCustomer = useCurrentUser().role === 'customer';
  const { label, icon, tone } = jobTypes[report.jobType];
  const { equipment } = report;
  return (
    <Touchable
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} size={48} />
      <Column gap={2} isFlexible>
        <AppText variant="label">{formatEquipmentName(equipment)}</AppText>
        <AppText variant="bodySmall" numberOfLines={2}>
          {isCustomer ? equipment.site.label : equipment.customerName}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {`${label} · ${formatDate(report.submittedAt)}`}
        </AppText>
        <Row gap={spacing.xs} isWrapping style={styles.findings}>
          <FindingBadges report={report} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  findings: { marginTop: 2 },
});
