import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FormikValues, useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { Form, type FormProps } from './Form';
import { SubmitButton } from './SubmitButton';
import { confirmAction } from '../../context/dialogStore';
import { PlainHeader } from '../header/PlainHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

type LayoutProps = { title: string; subtitle?: string; submitLabel: string };

/** A full-screen form. Navigate away inside `onSubmit`, which skips the discard warning. */
export function FormScreen<Values extends FormikValues>({
  title,
  subtitle,
  submitLabel,
  children,
  ...formProps
}: FormProps<Values> & LayoutProps): ReactNode {
  return (
    <Form {...formProps}>
      {(form) => (
        <FormLayout title={title} subtitle={subtitle} submitLabel={submitLabel}>
          {typeof children === 'function' ? children(form) : children}
        </FormLayout>
      )}
    </Form>
  );
}

function FormLayout({
  title,
  subtitle,
  submitLabel,
  children,
}: LayoutProps & { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { dirty, isSubmitting, submitCount } = useFormikContext();

  usePreventRemove(dirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Discard changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen
      header={<PlainHeader title={title} subtitle={subtitle} />}
      footer={<SubmitButton label={submitLabel} isFlexible />}
    >
      <ScrollContent failedValidationCount={isSubmitting ? 0 : submitCount}>
        {children}
      </ScrollContent>
    </Screen>
  );
}
