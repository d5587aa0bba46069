import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { showToast } from '../../context/toastStore';
import { useRequestDecisions } from '../../hooks/onboarding/useDecisions';
import type { Applicant } from '../../types/api';
import { Chip } from '../controls/Chip';
import { Form } from '../form/Form';
import { FormTextField } from '../form/FormFields';
import { SubmitButton } from '../form/SubmitButton';
import { Row } from '../layout/Stack';
import { Sheet } from '../overlay/Sheet';

const PRESETS = [
  {
    label: 'Unknown company',
    reason: "We couldn't verify your company. Enter its full registered name.",
  },
  { label: 'No answer', reason: "We couldn't reach you on this number. Check it and ask again." },
  { label: 'Not an employee', reason: "Your company couldn't confirm that you work there." },
  { label: 'Duplicate', reason: 'You already have an account. Sign in with its email address.' },
];

const validationSchema = object({ reason: string().trim().required('Choose or write a reason.') });

type Props = { applicant: Applicant; isVisible: boolean; onClose(): void; onRejected(): void };

export function RejectionSheet({ applicant, isVisible, onClose, onRejected }: Props): ReactNode {
  const { rejectRequest } = useRequestDecisions();
  const isRejectedRef = useRef(false);

  const handleSubmit = async ({ reason }: { reason: string }): Promise<void> => {
    await rejectRequest(applicant.id, reason);
    isRejectedRef.current = true;
    onClose();
  };
  const handleHidden = (): void => {
    if (!isRejectedRef.current) return;
    showToast('Request rejected');
    onRejected();
  };

  return (
    <Form
      initialValues={{ reason: '' }}
      validationSchema={validationSchema}
      onSubmit={handleSubmit}
    >
      {({ values, setFieldValue }) => (
        <Sheet
          title="Reject request"
          isVisible={isVisible}
          onClose={onClose}
          onHidden={handleHidden}
          footer={<SubmitButton label="Reject request" variant="danger" />}
        >
          <Row isWrapping style={styles.presets}>
            {PRESETS.map(({ label, reason }) => (
              <Chip
                key={label}
                label={label}
                isSelected={values.reason === reason}
                onPress={() => void setFieldValue('reason', reason)}
              />
            ))}
          </Row>
          <FormTextField
            name="reason"
            label="Reason"
            hint={`${applicant.name} sees this and can ask again.`}
            multiline
            maxLength={500}
          />
        </Sheet>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  presets: { rowGap: 0 },
});
