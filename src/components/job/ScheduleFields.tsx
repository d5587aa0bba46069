import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { getDaysFromToday } from '../../utils/dates';
import type { Schedule } from '../../utils/jobs';
import { Banner } from '../feedback/Banner';
import { FormDateField } from '../form/FormFields';

export const scheduleSchema = object({
  day: string().required('Choose a date.'),
  time: string().required('Choose a time.'),
});

export function ScheduleFields(): ReactNode {
  const { values } = useFormikContext<Schedule>();
  return (
    <>
      <FormDateField name="day" label="Date" mode="date" />
      <FormDateField name="time" label="Time" mode="time" />
      {getDaysFromToday(values.day) < 0 && (
        <Banner
          tone="warning"
          icon="time-outline"
          message="This date has passed, so the job will show as overdue."
        />
      )}
    </>
  );
}
