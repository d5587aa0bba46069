import { useFormikContext } from 'formik';
import { type ReactNode, useEffect } from 'react';

import { PhotoPicker } from './PhotoPicker';
import type { MessagePhotos } from '../../hooks/query/useMessagePhotos';
import { MAX_PHOTOS_PER_MESSAGE } from '../../utils/queries';
import { Field } from '../fields/Field';

/** Stores the photo count in the form value `name`, so that a photo counts as an unsaved change. */
export function PhotoField({ name, photos }: { name: string; photos: MessagePhotos }): ReactNode {
  const { isSubmitting, setFieldValue } = useFormikContext();
  const photoCount = photos.items.length;
  useEffect(() => void setFieldValue(name, photoCount, false), [name, photoCount, setFieldValue]);
  return (
    <Field label="Photos" isOptional hint={`${photoCount} of ${MAX_PHOTOS_PER_MESSAGE} added`}>
      <PhotoPicker photos={photos} isSending={isSubmitting} />
    </Field>
  );
}
