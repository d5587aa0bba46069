import type { ReactNode } from 'react';

import { showToast } from '../../context/toastStore';
import { useRequestDecisions } from '../../hooks/onboarding/useDecisions';
import type { Applicant } from '../../types/api';
import { ReasonSheet } from '../form/ReasonSheet';

const PRESETS = [
  {
    label: 'Unknown company',
    reason: "We couldn't verify your company. Enter its full registered name.",
  },
  { label: 'No answer', reason: "We couldn't reach you on this number. Check it and ask again." },
  { label: 'Not an employee', reason: "Your company couldn't confirm that you work there." },
  { label: 'Duplicate', reason: 'You already have an account. Sign in with its email address.' },
];

type Props = { applicant: Applicant; isVisible: boolean; onClose(): void; onRejected(): void };

export function RejectionSheet({ applicant, isVisible, onClose, onRejected }: Props): ReactNode {
  const { rejectRequest } = useRequestDecisions();
  return (
    <ReasonSheet
      title="Reject request"
      field={{
        name: 'reason',
        label: 'Reason',
        hint: `${applicant.name} sees this and can ask again.`,
        requiredMessage: 'Choose or write a reason.',
      }}
      presets={PRESETS}
      submitButton={{ label: 'Reject request', variant: 'danger' }}
      isVisible={isVisible}
      onSubmit={(reason) => rejectRequest(applicant.id, reason)}
      onClose={onClose}
      onCompleted={() => {
        showToast('Request rejected');
        onRejected();
      }}
    />
  );
}
