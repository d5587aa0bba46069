import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MeetingItem } from '../../hooks/meeting/useMeetings';
import { formatInterest } from '../../utils/enquiries';
import { RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { EnquiryCard } from '../enquiry/EnquiryCard';
import { Section } from '../layout/Section';

type Props = { meeting: MeetingItem; isOwn: boolean };

export function MeetingEnquiries({ meeting, isOwn }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, companyName, enquiries, upload } = meeting;
  return (
    <Section title={enquiries.length > 1 ? 'Enquiries' : 'Enquiry'}>
      {enquiries.map((enquiry) => (
        <EnquiryCard
          key={enquiry.id}
          enquiry={enquiry}
          title={formatInterest(enquiry)}
          subtitle={enquiry.product?.category}
          isQueued={!!upload}
        />
      ))}
      {enquiries.length === 0 && (
        <RowCard>
          {isOwn && !upload ? (
            <ListRow
              leading={<IconTile icon="add" />}
              title="Add enquiry"
              subtitle="Model, quantity and budget"
              onPress={() => navigation.navigate('EnquiryForm', { meetingId: id, companyName })}
            />
          ) : (
            <ListRow
              leading={<IconTile icon="pricetags-outline" tone="neutral" />}
              title="None recorded"
              subtitle={upload && 'You can add one after the meeting is sent.'}
            />
          )}
        </RowCard>
      )}
    </Section>
  );
}
