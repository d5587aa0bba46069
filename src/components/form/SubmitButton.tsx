import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import type { FormStatus } from './Form';
import { useAction } from '../../hooks/data/useAction';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { Column } from '../layout/Stack';

type Props = { label: string; variant?: 'primary' | 'danger'; isFlexible?: boolean };

/** Submits the enclosing Form, and shows above itself any error that belongs to no field. */
export function SubmitButton({ label, variant, isFlexible }: Props): ReactNode {
  const { submitForm, isSubmitting, status } = useFormikContext();
  const errorMessage = (status as FormStatus)?.errorMessage;
  const [handlePress] = useAction(submitForm);

  return (
    <Column isFlexible={isFlexible}>
      {!!errorMessage && (
        <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button label={label} variant={variant} isLoading={isSubmitting} onPress={handlePress} />
    </Column>
  );
}
