import { type ReactNode, useState } from 'react';

import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/display/Card';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { Section } from '../../components/layout/Section';
import { ApplicantLayout } from '../../components/onboarding/ApplicantLayout';
import { LinkReview } from '../../components/onboarding/LinkReview';
import { RejectionSheet } from '../../components/onboarding/RejectionSheet';
import { RequestReview } from '../../components/onboarding/RequestReview';
import { useScreenExit } from '../../hooks/navigation/useScreenExit';
import { useApplicant } from '../../hooks/onboarding/useApplicants';
import type { ScreenProps } from '../../types/navigation';
import { getLinkStatus } from '../../utils/onboarding';

export function ApplicantDetailScreen({ route }: ScreenProps<'ApplicantDetail'>): ReactNode {
  const exitScreen = useScreenExit();
  const query = useApplicant(route.params.userId);
  const [isRejecting, setIsRejecting] = useState(false);
  const applicant = query.data;
  if (!applicant) return <PendingScreen header={<DetailHeader title="Request" />} query={query} />;

  const status = getLinkStatus(applicant);
  return (
    <>
      {status === 'pending' && (
        <RequestReview
          applicant={applicant}
          onApproved={exitScreen}
          onRejectPress={() => setIsRejecting(true)}
        />
      )}
      {status === 'rejected' && (
        <ApplicantLayout applicant={applicant}>
          <Section title="Reason">
            <Card>
              <AppText>{applicant.rejectReason}</AppText>
            </Card>
          </Section>
        </ApplicantLayout>
      )}
      {!!applicant.customerId && (
        <LinkReview
          applicant={applicant}
          customerId={applicant.customerId}
          onDecided={exitScreen}
        />
      )}
      {/* Stays mounted when the status changes, so that it can close or show a conflict. */}
      <RejectionSheet
        applicant={applicant}
        isVisible={isRejecting}
        onClose={() => setIsRejecting(false)}
        onRejected={exitScreen}
      />
    </>
  );
}
