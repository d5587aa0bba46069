import { useNavigation } from '@react-navigation/native';
import { type FormikProps, type FormikValues, useFormikContext } from 'formik';
import { type ReactNode, useRef } from 'react';

import { Form, type FormProps } from './Form';
import { SubmitButton } from './SubmitButton';
import { cancelDialog } from '../../context/dialogStore';
import { useLeaveGuard } from '../../hooks/navigation/useLeaveGuard';
import { type ExitScreen, useScreenExit } from '../../hooks/navigation/useScreenExit';
import { PlainHeader } from '../header/PlainHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

type LayoutProps = { title: string; subtitle?: string; submitLabel: string };

type Props<Values> = LayoutProps &
  Pick<FormProps<Values>, 'initialValues' | 'validationSchema'> & {
    onSubmit(values: Values, exitForm: ExitScreen): Promise<unknown>;
    children: ReactNode | ((form: FormikProps<Values>, exitForm: ExitScreen) => ReactNode);
  };

const UNSAVED_WARNING = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

const SAVING_WARNING = {
  title: 'Leave while saving?',
  message: 'If saving fails after you leave, what you entered is lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** A full-screen form. After saving, leave it with `exitForm`, which skips the warnings. */
export function FormScreen<Values extends FormikValues>({
  title,
  subtitle,
  submitLabel,
  children,
  onSubmit,
  ...formProps
}: Props<Values>): ReactNode {
  const exitScreen = useScreenExit();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  const exitForm: ExitScreen = (navigate) => {
    isSavedRef.current = true;
    // SAVING_WARNING may be open.
    if (navigation.isFocused()) cancelDialog();
    exitScreen(navigate);
  };

  return (
    <Form {...formProps} onSubmit={(values) => onSubmit(values, exitForm)}>
      {(form) => (
        <FormLayout
          title={title}
          subtitle={subtitle}
          submitLabel={submitLabel}
          isSaved={() => isSavedRef.current}
        >
          {typeof children === 'function' ? children(form, exitForm) : children}
        </FormLayout>
      )}
    </Form>
  );
}

function FormLayout({
  title,
  subtitle,
  submitLabel,
  isSaved,
  children,
}: LayoutProps & { isSaved(): boolean; children: ReactNode }): ReactNode {
  const { dirty, isSubmitting, submitCount } = useFormikContext();
  useLeaveGuard(dirty || isSubmitting, isSubmitting ? SAVING_WARNING : UNSAVED_WARNING, isSaved);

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
