import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { EquipmentSummary } from '../../types/api';
import { ListRow } from '../display/ListRow';
import { ProductPhoto } from '../product/ProductPhoto';

export function EquipmentRow({ equipment }: { equipment: EquipmentSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<ProductPhoto photoUrl={equipment.product.photoUrl} height={48} />}
      title={equipment.product.model}
      subtitle={`${equipment.serialNo} · ${equipment.site.label}`}
      onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
    />
  );
}
