import {
  Formik,
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
  setIn,
} from 'formik';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { AnySchema } from 'yup';

import { FocusChainProvider } from './FocusChain';
import { MountedFieldsContext } from './MountedFieldsContext';
import { useDevice } from '../../context/DeviceContext';
import { ApiError, getErrorMessage } from '../../utils/apiError';

export type FormStatus = { errorMessage?: string } | undefined;

export type FormProps<Values> = {
  initialValues: Values;
  validationSchema: AnySchema;
  /** If it rejects, the input is kept and API errors appear under the fields that they name. */
  onSubmit(values: Values): Promise<unknown>;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
};

export function Form<Values extends FormikValues>({
  onSubmit,
  ...formikProps
}: FormProps<Values>): ReactNode {
  const { crashReporter } = useDevice();
  const [mountedFields] = useState(() => new Set<string>());

  const handleSubmit = async (values: Values, form: FormikHelpers<Values>): Promise<void> => {
    Keyboard.dismiss();
    form.setStatus(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.captureException(error);
      const fieldErrors = getFieldErrors<Values>(error, mountedFields);
      if (fieldErrors) form.setErrors(fieldErrors);
      else form.setStatus({ errorMessage: getErrorMessage(error) } satisfies FormStatus);
    }
  };

  return (
    <FocusChainProvider>
      <MountedFieldsContext value={mountedFields}>
        {/* Validation on blur would erase the server's field errors. */}
        <Formik {...formikProps} validateOnBlur={false} onSubmit={handleSubmit} />
      </MountedFieldsContext>
    </FocusChainProvider>
  );
}

/** Returns null unless every detail of `error` names one of `fieldNames`. */
function getFieldErrors<Values>(
  error: unknown,
  fieldNames: Set<string>,
): FormikErrors<Values> | null {
  if (!(error instanceof ApiError) || error.details.length === 0) return null;
  let fieldErrors: FormikErrors<Values> = {};
  for (const { field, message } of error.details) {
    if (!field || !fieldNames.has(field)) return null;
    fieldErrors = setIn(fieldErrors, field, message);
  }
  return fieldErrors;
}
