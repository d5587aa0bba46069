import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { getEngineerOptions, useEngineerWorkload } from '../../hooks/job/useEngineers';
import type { SelectOption } from '../../types/list';
import type { Schedule } from '../../utils/jobs';
import { SelectField } from '../fields/SelectField';
import { useFieldBinding } from '../form/FormFields';

/** Chooses an engineer, showing each one's number of jobs on the form's `day`. */
export function EngineerField({ name }: { name: string }): ReactNode {
  const { day } = useFormikContext<Schedule>().values;
  const binding = useFieldBinding<SelectOption | null>(name);
  const workload = useEngineerWorkload(binding.value, day);
  return (
    <SelectField
      {...binding}
      label="Engineer"
      placeholder="Assign later"
      isOptional
      hint={workload}
      source={getEngineerOptions(day)}
    />
  );
}
