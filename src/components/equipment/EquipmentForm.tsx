import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { EquipmentFields } from './EquipmentFields';
import { showToast } from '../../context/toastStore';
import { useCreateEquipment, useUpdateEquipment } from '../../hooks/equipment/useEquipmentChanges';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import type { Equipment } from '../../types/api';
import type { SelectOption } from '../../types/list';
import { pickChangedFields } from '../../utils/changedFields';
import {
  buildCreateRequest,
  buildUpdateRequest,
  EMPTY_EQUIPMENT_VALUES,
  type EquipmentFormValues,
  equipmentSchema,
  toEquipmentFormValues,
} from '../../utils/equipmentForm';
import { FormScreen } from '../form/FormScreen';

type Props = { equipment?: Equipment; customer?: SelectOption };

/** A coordinator's form. It edits `equipment`, or else registers new equipment. */
export function EquipmentForm({ equipment, customer }: Props): ReactNode {
  const navigation = useNavigation();
  const createEquipment = useCreateEquipment();
  const updateEquipment = useUpdateEquipment();
  const [newEquipmentId] = useState(() => randomUUID());
  const [initialValues] = useState(() =>
    equipment
      ? toEquipmentFormValues(equipment)
      : { ...EMPTY_EQUIPMENT_VALUES, customerId: customer ?? null },
  );

  const handleSubmit = async (values: EquipmentFormValues, exitForm: ExitScreen): Promise<void> => {
    if (equipment) {
      const changes = pickChangedFields(
        buildUpdateRequest(initialValues),
        buildUpdateRequest(values),
      );
      await updateEquipment(equipment.id, changes);
      showToast('Changes saved');
      exitForm();
    } else {
      const { id } = await createEquipment({ ...buildCreateRequest(values), id: newEquipmentId });
      showToast('Unit added');
      exitForm(() =>
        navigation.dispatch(StackActions.replace('EquipmentDetail', { equipmentId: id })),
      );
    }
  };

  return (
    <FormScreen
      title={equipment ? 'Edit unit' : 'New unit'}
      subtitle={equipment?.customerName}
      submitLabel={equipment ? 'Save changes' : 'Add unit'}
      initialValues={initialValues}
      validationSchema={equipmentSchema}
      onSubmit={handleSubmit}
    >
      <EquipmentFields equipment={equipment} />
    </FormScreen>
  );
}
