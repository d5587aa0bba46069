import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import { DashboardCard } from './DashboardCard';
import { spacing } from '../../theme';
import type { EquipmentListItem } from '../../types/api';
import { formatEquipmentName } from '../../utils/equipment';
import { formatNumber } from '../../utils/numbers';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Card';
import { IconText } from '../display/IconText';
import { ServiceLine } from '../equipment/ServiceLine';
import { Column, Row } from '../layout/Stack';
import { ProductPhoto } from '../product/ProductPhoto';

const TITLE = 'Services due';

type Props = { totalCount: number; nextDueEquipment: EquipmentListItem[] };

export function DueServicesCard({ totalCount, nextDueEquipment }: Props): ReactNode {
  const navigation = useNavigation();
  if (totalCount === 0)
    return (
      <DashboardCard title={TITLE}>
        <IconText icon="checkmark-circle-outline">Nothing is due in the next 30 days.</IconText>
      </DashboardCard>
    );
  return (
    <DashboardCard
      title={TITLE}
      caption={`${formatNumber(totalCount)} overdue or due within 30 days`}
      onViewAll={() => navigation.navigate('EquipmentList', { isDueSoon: true })}
    >
      {nextDueEquipment.map((equipment) => (
        <Fragment key={equipment.id}>
          <Divider />
          <Touchable
            onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
          >
            <Row gap={spacing.md}>
              <ProductPhoto photoUrl={equipment.product.photoUrl} height={48} />
              <Column gap={2} isFlexible>
                <AppText variant="label">{formatEquipmentName(equipment)}</AppText>
                <ServiceLine equipment={equipment} />
              </Column>
            </Row>
          </Touchable>
        </Fragment>
      ))}
    </DashboardCard>
  );
}
