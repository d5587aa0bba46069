import { type ReactNode, useState } from 'react';

import { ApplicantLayout } from './ApplicantLayout';
import { CustomerChoice } from './CustomerChoice';
import { showToast } from '../../context/toastStore';
import { useAction } from '../../hooks/data/useAction';
import { useRequestDecisions } from '../../hooks/onboarding/useDecisions';
import type { Applicant } from '../../types/api';
import type { SelectOption } from '../../types/list';
import { Button } from '../controls/Button';
import { FieldError } from '../fields/Field';
import { ErrorScrollTarget } from '../layout/ScrollContent';
import { Section } from '../layout/Section';

type Props = { applicant: Applicant; onApproved(): void; onRejectPress(): void };

export function RequestReview({ applicant, onApproved, onRejectPress }: Props): ReactNode {
  const { approveRequest } = useRequestDecisions();
  const [customer, setCustomer] = useState<SelectOption | null>(null);
  const [failedValidationCount, setFailedValidationCount] = useState(0);

  const [handleApprove, isApproving] = useAction(async () => {
    if (!customer) return setFailedValidationCount((count) => count + 1);
    await approveRequest(applicant.id, customer.id);
    showToast(`${applicant.name} is linked to ${customer.label}`);
    onApproved();
  });

  return (
    <ApplicantLayout
      applicant={applicant}
      failedValidationCount={failedValidationCount}
      footer={
        <>
          <Button label="Reject" variant="dangerSecondary" isFlexible onPress={onRejectPress} />
          <Button label="Approve" isFlexible isLoading={isApproving} onPress={handleApprove} />
        </>
      }
    >
      <Section title="Link to a customer">
        {failedValidationCount > 0 && !customer && (
          <ErrorScrollTarget isInvalid>
            <FieldError message="Choose a customer, or create a new one." />
          </ErrorScrollTarget>
        )}
        <CustomerChoice applicant={applicant} value={customer} onChange={setCustomer} />
      </Section>
    </ApplicantLayout>
  );
}
