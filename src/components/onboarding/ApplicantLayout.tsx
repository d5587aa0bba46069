import type { ReactNode } from 'react';

import { LinkStatusBadge } from './LinkStatusBadge';
import { useApplicant } from '../../hooks/onboarding/useApplicants';
import type { Applicant } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatMobile } from '../../utils/mobile';
import { getLinkStatus, getNumberToCall, isAwaitingReview } from '../../utils/onboarding';
import { CallButton } from '../controls/CallButton';
import { Avatar } from '../display/Avatar';
import { RowCard } from '../display/Card';
import { DetailRow } from '../display/DetailRow';
import { ListRow } from '../display/ListRow';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { DetailHeader } from '../header/DetailHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

type Props = {
  applicant: Applicant;
  children: ReactNode;
  footer?: ReactNode;
  failedValidationCount?: number;
};

/** The header and contact details that every stage of a request shares. */
export function ApplicantLayout({
  applicant,
  children,
  footer,
  failedValidationCount,
}: Props): ReactNode {
  const { error, refetch } = useApplicant(applicant.id);
  const { name, email } = applicant;
  const mobile = getNumberToCall(applicant);
  const isOpen = isAwaitingReview(applicant);
  return (
    <Screen
      footer={footer}
      header={
        <DetailHeader
          title={name}
          subtitle={applicant.companyName}
          image={<Avatar name={name} size={64} />}
          badge={<LinkStatusBadge status={getLinkStatus(applicant)} />}
        />
      }
    >
      <ScrollContent onRefresh={refetch} failedValidationCount={failedValidationCount}>
        <ConnectionBanner error={error} onRetry={refetch} />
        <RowCard>
          {!!mobile && (
            <ListRow
              title={formatMobile(mobile)}
              subtitle={isOpen ? 'Not verified. Call to check.' : 'Mobile'}
              trailing={<CallButton name={name} mobile={mobile} />}
            />
          )}
          {mobile !== applicant.mobile && (
            <DetailRow label="Number in profile" value={formatMobile(applicant.mobile)} />
          )}
          {applicant.contact && (
            <DetailRow label="Matched contact" value={applicant.contact.name} />
          )}
          <DetailRow label="Sign-in email" value={applicant.authSubject} />
          {!!email && <DetailRow label="Contact email" value={email} />}
          {isOpen && <DetailRow label="Requested" value={formatDateTime(applicant.requestedAt)} />}
        </RowCard>
        {children}
      </ScrollContent>
    </Screen>
  );
}
