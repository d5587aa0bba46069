import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { object, string } from 'yup';

import { Chip } from '../../components/controls/Chip';
import { Card } from '../../components/display/Card';
import { Banner } from '../../components/feedback/Banner';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { PlainHeader } from '../../components/header/PlainHeader';
import { Row } from '../../components/layout/Stack';
import { showToast } from '../../context/toastStore';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useCorrectHours } from '../../hooks/equipment/useEquipmentChanges';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { runningHoursSchema } from '../../utils/equipmentForm';
import { formatQuantity } from '../../utils/numbers';

const TITLE = 'Correct running hours';
const PRESET_REASONS = ['Typing mistake', 'Meter replaced'];
const INITIAL_VALUES = { runningHours: '', reason: '' };

const validationSchema = object({
  runningHours: runningHoursSchema,
  reason: string().trim().required('Give a reason for the correction.'),
});

export function HoursCorrectionScreen({ route }: ScreenProps<'HoursCorrection'>): ReactNode {
  const correctHours = useCorrectHours();
  const [id] = useState(() => randomUUID());
  const query = useEquipment(route.params.equipmentId);
  const equipment = query.data;
  if (!equipment) return <PendingScreen header={<PlainHeader title={TITLE} />} query={query} />;

  const handleSubmit = async (
    values: typeof INITIAL_VALUES,
    exitForm: ExitScreen,
  ): Promise<void> => {
    await correctHours(equipment.id, { id, ...validationSchema.cast(values) });
    showToast('Running hours corrected');
    exitForm();
  };

  const currentHours = formatQuantity(equipment.runningHours, 'h');
  return (
    <FormScreen
      title={TITLE}
      subtitle={formatEquipmentName(equipment)}
      submitLabel="Save correction"
      initialValues={INITIAL_VALUES}
      validationSchema={validationSchema}
      onSubmit={handleSubmit}
    >
      {({ values, setFieldValue }) => (
        <>
          <Card>
            <FormTextField
              name="runningHours"
              label="Correct reading"
              hint={`Now ${currentHours}, recorded on ${formatDate(equipment.hoursRecordedAt)}.`}
              suffix="h"
              isNumeric
            />
            <FormTextField name="reason" label="Reason" multiline maxLength={500} />
            <Row gap={spacing.xs} isWrapping>
              {PRESET_REASONS.map((reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  isSelected={values.reason === reason}
                  onPress={() => void setFieldValue('reason', reason)}
                />
              ))}
            </Row>
          </Card>
          <Banner
            tone="info"
            icon="information-circle-outline"
            message="The customer sees this correction and its reason in the unit's history. Submitted reports don't change."
          />
        </>
      )}
    </FormScreen>
  );
}
