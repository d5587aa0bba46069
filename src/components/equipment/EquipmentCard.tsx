import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ServiceLine } from './ServiceLine';
import { useCurrentUser } from '../../context/UserContext';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, spacing } from '../../theme';
import type { EquipmentListItem } from '../../types/api';
import { AppText } from '../display/AppText';
import { StatusBadge } from '../display/Badge';
import { Card, Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { Column, Row, SplitRow } from '../layout/Stack';
import { ProductPhoto } from '../product/ProductPhoto';

export function EquipmentCard({ equipment }: { equipment: EquipmentListItem }): ReactNode {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const photoSize = useIsNarrowScreen() ? 48 : 64;
  const { id, product, site, serialNo, status, customerName } = equipment;
  return (
    <Card onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: id })}>
      <Row gap={spacing.md}>
        <ProductPhoto photoUrl={product.photoUrl} height={photoSize} />
        <Column gap={0} isFlexible>
          <SplitRow>
            <AppText variant="heading">{product.model}</AppText>
            <StatusBadge status={status} />
          </SplitRow>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {serialNo}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
            {role === 'customer' ? site.label : `${customerName} · ${site.label}`}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Column isFlexible>
          <ServiceLine equipment={equipment} />
        </Column>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Card>
  );
}
