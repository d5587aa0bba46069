import type { ReactNode } from 'react';

import { Card } from '../../components/display/Card';
import { IconText } from '../../components/display/IconText';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { FormScreen } from '../../components/form/FormScreen';
import { PlainHeader } from '../../components/header/PlainHeader';
import { ScheduleFields, scheduleSchema } from '../../components/job/ScheduleFields';
import { showToast } from '../../context/toastStore';
import { useEngineerWorkload } from '../../hooks/job/useEngineers';
import { useJob, useRescheduleJob } from '../../hooks/job/useJobs';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import type { SelectOption } from '../../types/list';
import type { ScreenProps } from '../../types/navigation';
import { formatDateTime, formatPattern, getDay, toInstant } from '../../utils/dates';
import type { Schedule } from '../../utils/jobs';

const TITLE = 'Reschedule job';

export function JobRescheduleScreen({ route }: ScreenProps<'JobReschedule'>): ReactNode {
  const rescheduleJob = useRescheduleJob();
  const query = useJob(route.params.jobId);
  const job = query.data;
  if (!job) return <PendingScreen header={<PlainHeader title={TITLE} />} query={query} />;

  const { id, number, version, scheduledAt, equipment, engineerId, engineerName } = job;
  const handleSubmit = async ({ day, time }: Schedule, exitForm: ExitScreen): Promise<void> => {
    await rescheduleJob(id, { scheduledAt: toInstant(day, time), version });
    showToast(`Job ${number} rescheduled`);
    exitForm();
  };

  return (
    <FormScreen
      title={TITLE}
      subtitle={`Job ${number} · ${equipment.customerName}`}
      submitLabel="Save new time"
      initialValues={{ day: getDay(scheduledAt), time: formatPattern(scheduledAt, 'HH:mm') }}
      validationSchema={scheduleSchema}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <Card>
          <IconText icon="calendar-outline">{`Currently: ${formatDateTime(scheduledAt)}`}</IconText>
          <ScheduleFields />
          {engineerId !== null && (
            <WorkloadLine engineer={{ id: engineerId, label: engineerName }} day={values.day} />
          )}
        </Card>
      )}
    </FormScreen>
  );
}

function WorkloadLine({ engineer, day }: { engineer: SelectOption; day: string }): ReactNode {
  const workload = useEngineerWorkload(engineer, day);
  return workload && <IconText icon="person-outline">{`${engineer.label}: ${workload}`}</IconText>;
}
