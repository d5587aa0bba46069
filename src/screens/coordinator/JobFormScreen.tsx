import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { mixed } from 'yup';

import { Card } from '../../components/display/Card';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { FormPickerField, FormSelectField, FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { EngineerField } from '../../components/job/EngineerField';
import { ScheduleFields, scheduleSchema } from '../../components/job/ScheduleFields';
import { Section } from '../../components/layout/Section';
import { showToast } from '../../context/toastStore';
import { getEquipmentOptions } from '../../hooks/data/optionSources';
import { useCreateJob } from '../../hooks/job/useJobs';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import { jobTypes } from '../../theme';
import type { JobType } from '../../types/api';
import type { SelectOption } from '../../types/list';
import type { ScreenProps } from '../../types/navigation';
import { toInstant } from '../../utils/dates';
import { getDefaultSchedule, type Schedule } from '../../utils/jobs';

type Values = Schedule & {
  equipmentId: SelectOption | null;
  type: JobType;
  description: string;
  engineerId: SelectOption | null;
};

const TYPE_OPTIONS = Object.entries(jobTypes).map(([value, { title }]) => ({
  value,
  label: title,
}));

const validationSchema = scheduleSchema.shape({
  equipmentId: mixed<SelectOption>().required('Choose a unit.'),
});

export function JobFormScreen({ navigation, route }: ScreenProps<'JobForm'>): ReactNode {
  const { equipment, type, description, sourceQueryId, followUpReportId } = route.params;
  const createJob = useCreateJob();
  // One id per form, so that a retry after a lost response creates no second job.
  const [id] = useState(() => randomUUID());
  const initialValues: Values = {
    ...getDefaultSchedule(),
    equipmentId: equipment ?? null,
    type: type ?? 'preventive',
    description: description ?? '',
    engineerId: null,
  };

  const handleSubmit = async (values: Values, exitForm: ExitScreen): Promise<void> => {
    const job = await createJob({
      id,
      equipmentId: validationSchema.cast(values).equipmentId.id,
      type: values.type,
      scheduledAt: toInstant(values.day, values.time),
      description: values.description,
      engineerId: values.engineerId?.id,
      sourceQueryId,
      followUpReportId,
    });
    showToast(`Job ${job.number} created`);
    exitForm(() => navigation.replace('JobDetail', { jobId: job.id }));
  };

  return (
    <FormScreen
      title={followUpReportId ? 'Follow-up job' : 'New job'}
      subtitle={sourceQueryId && 'The engineer will see the query and its photos'}
      submitLabel="Create job"
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSubmit={handleSubmit}
    >
      <Section title="Work">
        <Card>
          {equipment && (sourceQueryId || followUpReportId) ? (
            <ListRow
              leading={<IconTile icon="cube" />}
              title={equipment.label}
              subtitle={equipment.description}
            />
          ) : (
            <FormSelectField
              name="equipmentId"
              label="Equipment"
              placeholder="Choose a unit"
              source={getEquipmentOptions({ isServiceable: true })}
            />
          )}
          <FormPickerField name="type" label="Job type" options={TYPE_OPTIONS} />
        </Card>
      </Section>
      <Section title="Visit">
        <Card>
          <ScheduleFields />
          <EngineerField name="engineerId" />
        </Card>
      </Section>
      <Card>
        <FormTextField
          name="description"
          label="Description"
          placeholder="What should the engineer know?"
          isOptional
          multiline
          maxLength={2000}
        />
      </Card>
    </FormScreen>
  );
}
