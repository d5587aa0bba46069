import { type ReactNode, useState } from 'react';

import { Button } from '../../components/controls/Button';
import { Card } from '../../components/display/Card';
import { IconText } from '../../components/display/IconText';
import { EnquiryFields } from '../../components/enquiry/EnquiryFields';
import { Banner } from '../../components/feedback/Banner';
import { FormDateField, FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Section } from '../../components/layout/Section';
import { CompanyField } from '../../components/meeting/CompanyField';
import { useCurrentUser } from '../../context/UserContext';
import { useMeetingDraft, useMeetingSave } from '../../hooks/meeting/useMeetingActions';
import { useSalesCatalogPrefetch } from '../../hooks/meeting/useSalesCatalog';
import type { ScreenProps } from '../../types/navigation';
import {
  buildEmptyMeetingValues,
  buildMeetingSchema,
  toMeetingValues,
} from '../../utils/meetingForm';

export function MeetingFormScreen({ route }: ScreenProps<'MeetingForm'>): ReactNode {
  const rejectedUpload = route.params?.rejectedUpload;
  const { phoneRegion } = useCurrentUser();
  const [initialValues] = useState(() =>
    rejectedUpload ? toMeetingValues(rejectedUpload) : buildEmptyMeetingValues(),
  );
  const draft = useMeetingDraft(rejectedUpload);
  const [saveMeeting] = useMeetingSave(rejectedUpload);
  useSalesCatalogPrefetch();

  const rejection = rejectedUpload?.currentRow.error;
  return (
    <FormScreen
      title={rejectedUpload ? 'Edit meeting' : 'New meeting'}
      submitLabel="Save meeting"
      initialValues={initialValues}
      draft={draft}
      validationSchema={buildMeetingSchema(phoneRegion)}
      onSubmit={saveMeeting}
    >
      {({ values, setFieldValue }) => (
        <>
          {rejection && (
            <Banner tone="danger" icon="alert-circle-outline" message={rejection.message} />
          )}
          <ContactSection />
          <MeetingSection />
          {values.hasEnquiry ? (
            <Section
              title="Enquiry"
              trailing={
                <Button
                  label="Remove enquiry"
                  variant="text"
                  onPress={() => setFieldValue('hasEnquiry', false)}
                />
              }
            >
              <Card>
                <EnquiryFields />
              </Card>
            </Section>
          ) : (
            <Button
              label="Add enquiry"
              icon="add"
              variant="secondary"
              onPress={() => setFieldValue('hasEnquiry', true)}
            />
          )}
          {!rejectedUpload && (
            <IconText icon="location-outline" variant="caption">
              Your location is recorded once, when you save.
            </IconText>
          )}
        </>
      )}
    </FormScreen>
  );
}

function ContactSection(): ReactNode {
  return (
    <Section title="Who you met">
      <Card>
        <CompanyField />
        <FormTextField
          name="contactName"
          label="Contact person"
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={120}
        />
        <FormTextField
          name="contactMobile"
          label="Contact mobile"
          icon="call-outline"
          inputMode="tel"
          autoComplete="off"
          maxLength={30}
        />
      </Card>
    </Section>
  );
}

function MeetingSection(): ReactNode {
  return (
    <Section title="Meeting">
      <Card>
        <FormDateField name="date" label="Date" mode="date" />
        <FormDateField name="time" label="Time" mode="time" />
        <FormTextField
          name="notes"
          label="Notes"
          isOptional
          multiline
          placeholder="What they need, and the next step"
          maxLength={5000}
        />
      </Card>
    </Section>
  );
}
