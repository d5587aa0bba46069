import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Card, Divider, RowCard } from '../../components/display/Card';
import { DetailRow } from '../../components/display/DetailRow';
import { IconText } from '../../components/display/IconText';
import { PersonRow } from '../../components/display/PersonRow';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { MeetingEnquiries } from '../../components/meeting/MeetingEnquiries';
import { MeetingLocation } from '../../components/meeting/MeetingLocation';
import { OutcomeBadge } from '../../components/meeting/OutcomeBadge';
import { SyncBanner } from '../../components/upload/SyncBanner';
import { useCurrentUser } from '../../context/UserContext';
import { useMeetingDeletion } from '../../hooks/meeting/useMeetingActions';
import { type MeetingItem, useMeeting } from '../../hooks/meeting/useMeetings';
import { useScreenExit } from '../../hooks/navigation/useScreenExit';
import { colors } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatDateTime, formatTime, formatWeekday } from '../../utils/dates';
import { isMeetingDeletable } from '../../utils/meetings';
import { formatMobile } from '../../utils/mobile';

export function MeetingDetailScreen({
  navigation,
  route,
}: ScreenProps<'MeetingDetail'>): ReactNode {
  const user = useCurrentUser();
  const exitScreen = useScreenExit();
  const query = useMeeting(route.params.meetingId);
  const meeting = query.data;
  if (!meeting) return <PendingScreen header={<DetailHeader title="Meeting" />} query={query} />;

  const { companyName, customerId, contactName, contactMobile, at, notes, upload } = meeting;
  const isOwn = meeting.salesEngineerId === user.id;
  // The previous screen may show one of the deleted enquiries.
  const returnToTabs = (): void => exitScreen(navigation.popToTop);
  return (
    <Screen
      header={
        <DetailHeader
          title={companyName}
          subtitle={`${formatDateTime(at)} · ${customerId ? 'Customer' : 'Prospect'}`}
          badge={<OutcomeBadge outcome={meeting.outcome} />}
        />
      }
    >
      <ScrollContent onRefresh={upload ? undefined : query.refetch}>
        {upload ? (
          <SyncBanner rows={[upload.currentRow]} noun="meeting" />
        ) : (
          <ConnectionBanner error={query.error} onRetry={query.refetch} />
        )}
        <RowCard>
          <PersonRow
            name={contactName}
            subtitle={formatMobile(contactMobile)}
            mobile={contactMobile}
          />
          {!isOwn && <DetailRow label="Sales engineer" value={meeting.salesEngineerName} />}
        </RowCard>
        <Section title="Notes">
          <Card>
            <AppText color={notes ? colors.textPrimary : colors.textSecondary} selectable>
              {notes || 'No notes were taken.'}
            </AppText>
            <Divider />
            <MeetingLocation meeting={meeting} />
          </Card>
        </Section>
        <MeetingEnquiries meeting={meeting} isOwn={isOwn} />
        {isOwn && (!!upload || isMeetingDeletable(meeting)) && (
          <DeleteAction meeting={meeting} onDeleted={returnToTabs} />
        )}
      </ScrollContent>
    </Screen>
  );
}

type DeleteActionProps = { meeting: MeetingItem; onDeleted(): void };

function DeleteAction({ meeting, onDeleted }: DeleteActionProps): ReactNode {
  const [deleteMeeting, isDeleting] = useMeetingDeletion(meeting, onDeleted);
  const { upload, deletableUntil } = meeting;
  return (
    <>
      <Button
        label="Delete meeting"
        icon="trash-outline"
        variant="dangerSecondary"
        isLoading={isDeleting}
        onPress={deleteMeeting}
      />
      {!upload && (
        <IconText icon="time-outline" variant="caption">
          {`You can delete it until ${formatWeekday(deletableUntil)}, ${formatTime(deletableUntil)}.`}
        </IconText>
      )}
    </>
  );
}
