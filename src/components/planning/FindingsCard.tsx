import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import {
  colors,
  drifts,
  sizes,
  spacing,
  type StatusAppearance,
  statuses,
  tones,
} from '../../theme';
import type { Findings } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { getSourceReport, listReasons, type Reason } from '../../utils/findings';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card, Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';
import { ProductPhoto } from '../product/ProductPhoto';

const TILE_SIZE = 32;

const APPEARANCE_BY_KIND: Record<Reason['kind'], Omit<StatusAppearance, 'label'>> = {
  down: { icon: 'power', tone: 'danger' },
  failed: statuses.failed,
  out_of_range: statuses.out_of_range,
  ...drifts,
};

type Props = { findings: Findings; children: ReactNode };

/** The equipment and each reason that it needs attention, above `children`. */
export function FindingsCard({ findings, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, product, serialNo, customerName, site } = findings.equipment;
  const report = getSourceReport(findings);
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: id })}>
        <Row gap={spacing.md}>
          {!isNarrowScreen && <ProductPhoto photoUrl={product.photoUrl} height={56} />}
          <Column gap={0} isFlexible>
            <AppText variant="heading" numberOfLines={2}>
              {customerName}
            </AppText>
            <AppText variant="bodySmall" color={colors.textSecondary}>
              {formatEquipmentName({ product, serialNo })}
            </AppText>
            <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
              {site.label}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Touchable>
      <Divider />
      {listReasons(findings).map((reason) => (
        <ReasonRow key={reason.id} reason={reason} />
      ))}
      {report && (
        <Touchable
          onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
          style={styles.reportLink}
        >
          <IconTile icon="document-text" size={TILE_SIZE} isRound />
          <Column isFlexible>
            <AppText variant="label" color={colors.primary}>
              {`Report of ${formatDate(report.submittedAt)}`}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
      {children}
    </Card>
  );
}

function ReasonRow({ reason: { kind, title, detail } }: { reason: Reason }): ReactNode {
  const { icon, tone } = APPEARANCE_BY_KIND[kind];
  return (
    <Row gap={spacing.md} style={styles.reason}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} isRound />
      <Column gap={0} isFlexible>
        <AppText variant="label" color={tones[tone].text}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={4}>
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: { alignItems: 'flex-start' },
  reportLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
