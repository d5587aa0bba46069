import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ApplicantLayout } from './ApplicantLayout';
import { useLinkConfirmation, useUnlinking } from '../../hooks/onboarding/useDecisions';
import type { Applicant } from '../../types/api';
import { Button } from '../controls/Button';
import { RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Banner } from '../feedback/Banner';
import { Section } from '../layout/Section';

type Props = { applicant: Applicant; customerId: string; onDecided(): void };

export function LinkReview({ applicant, customerId, onDecided }: Props): ReactNode {
  const navigation = useNavigation();
  const [confirmLink, isConfirming] = useLinkConfirmation(applicant, onDecided);
  const [unlinkUser, isUnlinking] = useUnlinking(applicant, onDecided);
  const { isLinkConfirmed } = applicant;
  return (
    <ApplicantLayout
      applicant={applicant}
      footer={
        <>
          <Button
            label="Unlink"
            variant="dangerSecondary"
            isFlexible
            isLoading={isUnlinking}
            onPress={unlinkUser}
          />
          {!isLinkConfirmed && (
            <Button label="Confirm" isFlexible isLoading={isConfirming} onPress={confirmLink} />
          )}
        </>
      }
    >
      <Section title="Linked to">
        <RowCard>
          <ListRow
            leading={<IconTile icon="business" />}
            title={applicant.customerName ?? ''}
            subtitle={isLinkConfirmed ? 'Equipment, reports and queries' : 'Equipment only'}
            onPress={() => navigation.navigate('CustomerDetail', { customerId }, { pop: true })}
          />
        </RowCard>
        {!isLinkConfirmed && (
          <Banner
            tone="info"
            icon="shield-checkmark-outline"
            message="Only their number matched a contact, and anyone can type a number. Confirming opens the company's reports and queries."
          />
        )}
      </Section>
    </ApplicantLayout>
  );
}
