import type { ReactNode } from 'react';

import { CustomerEquipmentForm } from '../../components/equipment/CustomerEquipmentForm';
import { EquipmentForm } from '../../components/equipment/EquipmentForm';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { PlainHeader } from '../../components/header/PlainHeader';
import { useCurrentUser } from '../../context/UserContext';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import type { ScreenProps } from '../../types/navigation';

export function EquipmentFormScreen({ route }: ScreenProps<'EquipmentForm'>): ReactNode {
  const { equipmentId, customer } = route.params;
  return equipmentId ? (
    <EquipmentEditor equipmentId={equipmentId} />
  ) : (
    <EquipmentForm customer={customer} />
  );
}

function EquipmentEditor({ equipmentId }: { equipmentId: string }): ReactNode {
  const { role } = useCurrentUser();
  const query = useEquipment(equipmentId);
  const equipment = query.data;
  if (!equipment) return <PendingScreen header={<PlainHeader title="Edit unit" />} query={query} />;
  return role === 'customer' ? (
    <CustomerEquipmentForm equipment={equipment} />
  ) : (
    <EquipmentForm equipment={equipment} />
  );
}
