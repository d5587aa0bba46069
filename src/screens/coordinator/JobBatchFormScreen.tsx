import type { ReactNode } from 'react';

import { Card, RowCard } from '../../components/display/Card';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { DayChips } from '../../components/job/DayChips';
import { EngineerField } from '../../components/job/EngineerField';
import { ScheduleFields, scheduleSchema } from '../../components/job/ScheduleFields';
import { Section } from '../../components/layout/Section';
import { showToast } from '../../context/toastStore';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import { useCreateJobBatch } from '../../hooks/planning/usePlanning';
import type { JobBatchResult } from '../../types/api';
import type { SelectOption } from '../../types/list';
import type { ScreenProps } from '../../types/navigation';
import { toInstant } from '../../utils/dates';
import { getDefaultSchedule, type Schedule } from '../../utils/jobs';
import { formatCount } from '../../utils/numbers';

type Values = Schedule & { engineerId: SelectOption | null; description: string };

const MAX_LISTED_COUNT = 30;

function formatResult({ createdCount, skippedCount }: JobBatchResult): string {
  const created = createdCount > 0 ? `${formatCount(createdCount, 'job')} created` : 'No new jobs';
  if (skippedCount === 0) return created;
  const skipped = formatCount(skippedCount, 'unit is', 'units are');
  return `${created}. ${skipped} already scheduled or no longer due.`;
}

export function JobBatchFormScreen({ navigation, route }: ScreenProps<'JobBatchForm'>): ReactNode {
  const { equipment } = route.params;
  const createJobBatch = useCreateJobBatch();
  const initialValues: Values = { ...getDefaultSchedule(), engineerId: null, description: '' };
  const unlistedCount = equipment.length - MAX_LISTED_COUNT;

  const handleSubmit = async (
    { day, time, engineerId, description }: Values,
    exitForm: ExitScreen,
  ): Promise<void> => {
    const result = await createJobBatch({
      equipmentIds: equipment.map(({ id }) => id),
      scheduledAt: toInstant(day, time),
      engineerId: engineerId?.id,
      description,
    });
    showToast(formatResult(result));
    exitForm(() => navigation.popTo('DueSoon', { selection: [] }));
  };

  return (
    <FormScreen
      title="Schedule services"
      subtitle="One preventive job for each unit"
      submitLabel={`Create ${formatCount(equipment.length, 'job')}`}
      initialValues={initialValues}
      validationSchema={scheduleSchema}
      onSubmit={handleSubmit}
    >
      <Section title="Visit">
        <Card>
          <DayChips />
          <ScheduleFields />
          <EngineerField name="engineerId" />
          <FormTextField
            name="description"
            label="Description"
            placeholder="Shown on every job"
            isOptional
            multiline
            maxLength={2000}
          />
        </Card>
      </Section>
      <Section title={formatCount(equipment.length, 'unit')}>
        <RowCard>
          {equipment.slice(0, MAX_LISTED_COUNT).map(({ id, label, description }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="cube" />}
              title={label}
              subtitle={description}
            />
          ))}
          {unlistedCount > 0 && (
            <ListRow title={`And ${formatCount(unlistedCount, 'more unit')}`} />
          )}
        </RowCard>
      </Section>
    </FormScreen>
  );
}
