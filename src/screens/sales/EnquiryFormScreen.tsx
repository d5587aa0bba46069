import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import * as yup from 'yup';

import { Card } from '../../components/display/Card';
import { EnquiryFields } from '../../components/enquiry/EnquiryFields';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../context/toastStore';
import { useCreateEnquiry } from '../../hooks/enquiry/useEnquiries';
import type { ScreenProps } from '../../types/navigation';
import { buildEnquiryRequest, EMPTY_ENQUIRY_VALUES, enquirySchema } from '../../utils/enquiryForm';

const schema = yup.object({ enquiry: enquirySchema });

export function EnquiryFormScreen({ route }: ScreenProps<'EnquiryForm'>): ReactNode {
  const { meetingId, companyName } = route.params;
  const [enquiryId] = useState(() => randomUUID());
  const createEnquiry = useCreateEnquiry();
  return (
    <FormScreen
      title="New enquiry"
      subtitle={companyName}
      submitLabel="Save enquiry"
      initialValues={{ enquiry: EMPTY_ENQUIRY_VALUES }}
      validationSchema={schema}
      onSubmit={async ({ enquiry }, exitForm) => {
        await createEnquiry(meetingId, buildEnquiryRequest(enquiryId, enquiry));
        showToast('Enquiry saved');
        exitForm();
      }}
    >
      <Card>
        <EnquiryFields />
      </Card>
    </FormScreen>
  );
}
