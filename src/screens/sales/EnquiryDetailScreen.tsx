import type { ReactNode } from 'react';

import { IconButton } from '../../components/controls/IconButton';
import { StatusBadge } from '../../components/display/Badge';
import { EnquiryAction } from '../../components/enquiry/EnquiryAction';
import { EnquiryHistory } from '../../components/enquiry/EnquiryHistory';
import { EnquiryMeetingCard } from '../../components/enquiry/EnquiryMeetingCard';
import { EnquiryStages } from '../../components/enquiry/EnquiryStages';
import { Banner } from '../../components/feedback/Banner';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { useCurrentUser } from '../../context/UserContext';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useEnquiry } from '../../hooks/enquiry/useEnquiries';
import { colors } from '../../theme';
import type { Enquiry } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatShortDate } from '../../utils/dates';
import { getOverdueDays } from '../../utils/enquiries';
import { formatMobile } from '../../utils/mobile';
import { formatCompactMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';

export function EnquiryDetailScreen({
  navigation,
  route,
}: ScreenProps<'EnquiryDetail'>): ReactNode {
  const user = useCurrentUser();
  const query = useEnquiry(route.params.enquiryId);
  const enquiry = query.data;
  if (!enquiry) return <PendingScreen header={<DetailHeader title="Enquiry" />} query={query} />;

  const { meeting, status, reopenedAsId, reopenedFromId } = enquiry;
  const isEditable = meeting.salesEngineerId === user.id && !reopenedAsId;
  const overdueDays = getOverdueDays(enquiry);
  return (
    <Screen
      header={<EnquiryHeader enquiry={enquiry} />}
      footer={isEditable && <EnquiryAction enquiry={enquiry} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <ConnectionBanner error={query.error} onRetry={query.refetch} />
        {overdueDays > 0 && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={`The expected close is overdue by ${formatCount(overdueDays, 'day')}.`}
          />
        )}
        {!!reopenedAsId && (
          <Banner
            tone="info"
            icon="refresh"
            message="Reopened. View the new enquiry."
            onPress={() => navigation.replace('EnquiryDetail', { enquiryId: reopenedAsId })}
          />
        )}
        <EnquiryStages status={status} />
        <Section title="Status history">
          <EnquiryHistory enquiry={enquiry} />
          {!!reopenedFromId && (
            <Banner
              tone="info"
              icon="time-outline"
              message="View the earlier enquiry"
              onPress={() => navigation.push('EnquiryDetail', { enquiryId: reopenedFromId })}
            />
          )}
        </Section>
        <Section title="Meeting">
          <EnquiryMeetingCard meeting={meeting} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

function EnquiryHeader({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { callNumber } = useExternalLinks();
  const { meeting, status, quantity, product, budget, closedAt, expectedClose } = enquiry;
  const closeDate = closedAt ?? expectedClose;
  return (
    <DetailHeader
      title={meeting.companyName}
      subtitle={`${meeting.contactName} · ${formatMobile(meeting.contactMobile)}`}
      badge={<StatusBadge status={status} />}
      actions={
        <IconButton
          icon="call-outline"
          label={`Call ${meeting.contactName}`}
          color={colors.textInverse}
          onPress={() => callNumber(meeting.contactMobile)}
        />
      }
      figures={[
        { value: formatCount(quantity, 'unit'), label: product?.model ?? 'Quantity' },
        { value: budget === null ? 'Not set' : formatCompactMoney(budget), label: 'Budget' },
        {
          value: closeDate ? formatShortDate(closeDate) : 'Not set',
          label: closedAt ? 'Closed' : 'Expected close',
        },
      ]}
    />
  );
}
