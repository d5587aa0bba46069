import {
  Formik,
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
  getIn,
  setIn,
} from 'formik';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { AnySchema } from 'yup';

import { FocusChainProvider } from './FocusChain';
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

  const handleSubmit = async (values: Values, form: FormikHelpers<Values>): Promise<void> => {
    Keyboard.dismiss();
    form.setStatus(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.captureException(error);
      const fieldErrors = getFieldErrors(error, values);
      if (fieldErrors) form.setErrors(fieldErrors);
      else form.setStatus({ errorMessage: getErrorMessage(error) } satisfies FormStatus);
    }
  };

  return (
    <FocusChainProvider>
      {/* Validation on blur would erase the server's field errors. */}
      <Formik {...formikProps} validateOnBlur={false} onSubmit={handleSubmit} />
    </FocusChainProvider>
  );
}

/** Returns null unless every detail of `error` names a field of `values`. */
function getFieldErrors<Values>(error: unknown, values: Values): FormikErrors<Values> | null {
  if (!(error instanceof ApiError) || error.details.length === 0) return null;
  let fieldErrors: FormikErrors<Values> = {};
  for (const { field, message } of error.details) {
    if (!field || getIn(values, field) === undefined || Array.isArray(getIn(values, field)))
      return null;
    fieldErrors = setIn(fieldErrors, field, message);
  }
  return fieldErrors;
}
