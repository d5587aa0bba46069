import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { Card } from '../../components/display/Card';
import { Banner } from '../../components/feedback/Banner';
import { FormSelectField, FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { ErrorScrollTarget } from '../../components/layout/ScrollContent';
import { MessageField } from '../../components/query/MessageField';
import { PhotoField } from '../../components/query/PhotoField';
import { useCurrentUser } from '../../context/UserContext';
import { showToast } from '../../context/toastStore';
import { getEquipmentOptions, productOptions } from '../../hooks/data/optionSources';
import { useFormDraft } from '../../hooks/data/useFormDraft';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import { useMessageSender } from '../../hooks/query/useMessageSender';
import type { SelectOption } from '../../types/list';
import type { ScreenProps } from '../../types/navigation';
import {
  countCharacters,
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MESSAGE_TOO_LONG_ERROR,
  MIN_OPENING_MESSAGE_LENGTH,
} from '../../utils/queries';

type Values = {
  subject: string;
  message: string;
  productId: SelectOption | null;
  equipmentId: SelectOption | null;
  photoCount: number;
};

const validationSchema = object({
  subject: string().trim().required('Enter a subject.'),
  message: string()
    .test(
      'min',
      `Write at least ${MIN_OPENING_MESSAGE_LENGTH} characters.`,
      (text = '') => countCharacters(text) >= MIN_OPENING_MESSAGE_LENGTH,
    )
    .test(
      'max',
      MESSAGE_TOO_LONG_ERROR,
      (text = '') => countCharacters(text) <= MAX_MESSAGE_LENGTH,
    ),
});

export function QueryFormScreen({ navigation, route }: ScreenProps<'QueryForm'>): ReactNode {
  const { product = null, equipment = null } = route.params;
  const { role } = useCurrentUser();
  const draft = useFormDraft<Values>('query');
  const { photos, sendQuery } = useMessageSender(draft);
  const { isTextSent } = draft;

  const handleSubmit = async (values: Values, exitForm: ExitScreen): Promise<void> => {
    if (photos.isAdding)
      return showToast('Your photos are still being added. Try again in a moment.', 'error');
    const query = await sendQuery({
      subject: values.subject,
      message: values.message.trim(),
      productId: values.productId?.id,
      equipmentId: values.equipmentId?.id,
    });
    showToast('Query sent');
    exitForm(() => navigation.replace('QueryThread', { queryId: query.id }));
  };

  return (
    <FormScreen<Values>
      title="Raise query"
      subtitle="We'll reply in the Queries tab"
      submitLabel="Send query"
      initialValues={{
        subject: '',
        message: '',
        productId: product,
        equipmentId: equipment,
        photoCount: 0,
      }}
      draft={draft}
      validationSchema={validationSchema}
      onSubmit={handleSubmit}
    >
      {({ values, isSubmitting }) => (
        <>
          {isTextSent && !isSubmitting && (
            <ErrorScrollTarget isInvalid>
              <Banner
                tone="warning"
                icon="images-outline"
                message={`“${values.subject.trim()}” was sent, but a photo wasn't. Send again, or remove the photo to finish without it.`}
              />
            </ErrorScrollTarget>
          )}
          <Card>
            {/* A restored draft can name equipment after its author was unlinked. */}
            {!isTextSent && (role === 'customer' || values.equipmentId) && !values.productId && (
              <FormSelectField
                name="equipmentId"
                label="Equipment"
                placeholder="Choose a unit"
                isOptional
                source={getEquipmentOptions()}
              />
            )}
            {!isTextSent && !values.equipmentId && (
              <FormSelectField
                name="productId"
                label="Product"
                placeholder="Choose a product"
                isOptional
                source={productOptions}
              />
            )}
            <FormTextField
              name="subject"
              label="Subject"
              placeholder="What is it about?"
              maxLength={MAX_SUBJECT_LENGTH}
              readOnly={isTextSent}
            />
            <MessageField name="message" isReadOnly={isTextSent} />
          </Card>
          <Card>
            <PhotoField name="photoCount" photos={photos} />
          </Card>
        </>
      )}
    </FormScreen>
  );
}
