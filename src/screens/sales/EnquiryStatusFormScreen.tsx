import type { ReactNode } from 'react';
import * as yup from 'yup';

import { Card } from '../../components/display/Card';
import { EnquiryStages } from '../../components/enquiry/EnquiryStages';
import { FormPickerField, FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { useChangeEnquiryStatus } from '../../hooks/enquiry/useEnquiries';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import { statuses } from '../../theme';
import type { EnquiryStatus } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { ENQUIRY_STATUSES, isFinalStatus } from '../../utils/enquiries';

type Values = { status: EnquiryStatus; note: string };

const MAX_NOTE_LENGTH = 1000;

const schema = yup.object({
  note: yup.string().max(MAX_NOTE_LENGTH, 'Keep the note within 1,000 characters.'),
});

function confirmFinalStatus(status: EnquiryStatus): Promise<boolean> {
  return confirmAction({
    title: `Mark as ${status}?`,
    message: "Won and lost are final. You won't be able to change the status again.",
    confirmLabel: `Mark as ${status}`,
  });
}

export function EnquiryStatusFormScreen({ route }: ScreenProps<'EnquiryStatusForm'>): ReactNode {
  const { enquiryId, companyName, currentStatus } = route.params;
  const changeStatus = useChangeEnquiryStatus();
  const nextStatus = ENQUIRY_STATUSES[ENQUIRY_STATUSES.indexOf(currentStatus) + 1] ?? 'new';
  const options = ENQUIRY_STATUSES.filter((status) => status !== currentStatus);

  const handleSubmit = async (values: Values, exitForm: ExitScreen): Promise<void> => {
    if (isFinalStatus(values.status) && !(await confirmFinalStatus(values.status))) return;
    await changeStatus(enquiryId, values);
    showToast(`Marked as ${values.status}`);
    exitForm();
  };

  return (
    <FormScreen<Values>
      title="Update status"
      subtitle={companyName}
      submitLabel="Save status"
      initialValues={{ status: nextStatus, note: '' }}
      validationSchema={schema}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <EnquiryStages status={values.status} />
          <Card>
            <FormPickerField
              name="status"
              label="New status"
              hint={`Current status: ${statuses[currentStatus].label}`}
              options={options.map((value) => ({ value, label: statuses[value].label }))}
            />
            <FormTextField
              name="note"
              label="Note"
              isOptional
              multiline
              placeholder="What happened, and the next step"
              hint="Kept in the status history with your name."
              maxLength={MAX_NOTE_LENGTH}
            />
          </Card>
        </>
      )}
    </FormScreen>
  );
}
