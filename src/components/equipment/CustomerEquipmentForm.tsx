import { type ReactNode, useState } from 'react';
import { object, string } from 'yup';

import { NotesField } from './EquipmentFields';
import { showToast } from '../../context/toastStore';
import { useUpdateEquipment } from '../../hooks/equipment/useEquipmentChanges';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import type { Equipment } from '../../types/api';
import { pickChangedFields } from '../../utils/changedFields';
import { formatEquipmentName } from '../../utils/equipment';
import { Card } from '../display/Card';
import { FormTextField } from '../form/FormFields';
import { FormScreen } from '../form/FormScreen';

const validationSchema = object({ siteLabel: string().trim().required("Enter the site's name.") });

export function CustomerEquipmentForm({ equipment }: { equipment: Equipment }): ReactNode {
  const updateEquipment = useUpdateEquipment();
  const [initialValues] = useState({ siteLabel: equipment.site.label, notes: equipment.notes });

  const handleSubmit = async (
    values: typeof initialValues,
    exitForm: ExitScreen,
  ): Promise<void> => {
    await updateEquipment(equipment.id, pickChangedFields(initialValues, values));
    showToast('Changes saved');
    exitForm();
  };

  return (
    <FormScreen
      title="Edit unit"
      subtitle={formatEquipmentName(equipment)}
      submitLabel="Save changes"
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSubmit={handleSubmit}
    >
      <Card>
        <FormTextField
          name="siteLabel"
          label="Site name"
          hint="Every unit at this site shows this name."
          maxLength={120}
        />
        <NotesField />
      </Card>
    </FormScreen>
  );
}
