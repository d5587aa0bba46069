import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getEngineerOptions } from '../../hooks/job/useEngineers';
import { useJobAssignment, useJobCancellation } from '../../hooks/job/useJobTransitions';
import type { Job } from '../../types/api';
import { getDay } from '../../utils/dates';
import { toEquipmentOption } from '../../utils/selectOptions';
import { Button } from '../controls/Button';
import { SelectSheet } from '../overlay/SelectSheet';

/** A coordinator's pinned buttons on the job screen. */
export function JobActions({ job }: { job: Job }): ReactNode {
  const navigation = useNavigation();
  const { id, status, reportId, equipment, type } = job;
  if (reportId)
    return (
      <Button
        label="Create follow-up job"
        icon="add"
        isFlexible
        onPress={() =>
          navigation.navigate('JobForm', {
            equipment: toEquipmentOption(equipment),
            type,
            followUpReportId: reportId,
          })
        }
      />
    );
  return (
    <>
      {status !== 'cancelled' && (
        <Button
          label="Reschedule"
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('JobReschedule', { jobId: id })}
        />
      )}
      <AssignButton job={job} />
    </>
  );
}

export function CancelJobButton({ job }: { job: Job }): ReactNode {
  const [cancelJob, isPending] = useJobCancellation(job);
  return (
    <Button
      label="Cancel job"
      icon="ban-outline"
      variant="dangerSecondary"
      isLoading={isPending}
      onPress={cancelJob}
    />
  );
}

function getAssignLabel({ status, engineerId }: Job): string {
  if (status === 'cancelled') return 'Reopen and assign';
  return engineerId ? 'Reassign' : 'Assign';
}

function AssignButton({ job }: { job: Job }): ReactNode {
  const assignment = useJobAssignment(job);
  return (
    <>
      <Button
        label={getAssignLabel(job)}
        isFlexible
        isLoading={assignment.isPending}
        onPress={assignment.openSheet}
      />
      <SelectSheet
        isVisible={assignment.isSheetVisible}
        title={`Assign job ${job.number}`}
        source={getEngineerOptions(getDay(job.scheduledAt))}
        noneLabel="Leave unassigned"
        selectedId={job.engineerId ?? undefined}
        onSelect={assignment.assignEngineer}
        onClose={assignment.closeSheet}
      />
    </>
  );
}
