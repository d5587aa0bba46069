import { useNavigation } from '@react-navigation/native';
import { type FormikProps, type FormikValues, useFormikContext } from 'formik';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { Form, type FormProps } from './Form';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { SubmitButton } from './SubmitButton';
import { cancelDialog } from '../../context/dialogStore';
import type { FormDraftHandle } from '../../hooks/data/useFormDraft';
import { useLeaveGuard } from '../../hooks/navigation/useLeaveGuard';
import { type ExitScreen, useScreenExit } from '../../hooks/navigation/useScreenExit';
import { PlainHeader } from '../header/PlainHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

type CommonProps<Values> = {
  title: string;
  subtitle?: string;
  submitLabel: string;
  initialValues: Values;
  /** Restores the input from this draft, and stores it there until it is saved or discarded. */
  draft?: FormDraftHandle<Values>;
};

type Props<Values> = CommonProps<Values> &
  Pick<FormProps<Values>, 'validationSchema'> & {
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

const SAVING_DRAFT_WARNING = {
  ...SAVING_WARNING,
  message: 'If saving fails after you leave, open this form again to find your draft.',
};

/** A full-screen form. After saving, leave it with `exitForm`, which skips the warnings. */
export function FormScreen<Values extends FormikValues>({
  validationSchema,
  children,
  onSubmit,
  ...layoutProps
}: Props<Values>): ReactNode {
  const exitScreen = useScreenExit();
  const navigation = useNavigation();
  const { draft, initialValues } = layoutProps;
  const isClosedRef = useRef(false);

  const closeForm = (): void => {
    isClosedRef.current = true;
    draft?.clearDraft();
  };

  const exitForm: ExitScreen = (navigate) => {
    closeForm();
    // SAVING_WARNING may be open.
    if (navigation.isFocused()) cancelDialog();
    exitScreen(navigate);
  };

  return (
    <Form
      initialValues={draft?.values ?? initialValues}
      validationSchema={validationSchema}
      onSubmit={(values) => onSubmit(values, exitForm)}
    >
      {(form) => (
        <FormLayout {...layoutProps} isClosed={() => isClosedRef.current} onDiscard={closeForm}>
          {typeof children === 'function' ? children(form, exitForm) : children}
        </FormLayout>
      )}
    </Form>
  );
}

type LayoutProps<Values> = CommonProps<Values> & {
  /** The input was saved or discarded, and the screen is leaving. */
  isClosed(): boolean;
  onDiscard(): void;
  children: ReactNode;
};

function FormLayout<Values>({
  title,
  subtitle,
  submitLabel,
  initialValues,
  draft,
  isClosed,
  onDiscard,
  children,
}: LayoutProps<Values>): ReactNode {
  const { values, dirty, isSubmitting, submitCount, resetForm } = useFormikContext<Values>();
  const hasInput = dirty || !!draft?.isRestored;

  const savingWarning = draft ? SAVING_DRAFT_WARNING : SAVING_WARNING;
  useLeaveGuard(hasInput || isSubmitting, isSubmitting ? savingWarning : UNSAVED_WARNING, {
    canLeave: isClosed,
    onConfirm: isSubmitting ? undefined : onDiscard,
  });

  const storeValues = useEffectEvent((draftValues: Values | null) => {
    if (!isClosed()) draft?.updateDraft(() => ({ values: draftValues }));
  });
  useEffect(() => storeValues(hasInput ? values : null), [hasInput, values]);

  const discardRestoredDraft = (): void => {
    draft?.clearDraft();
    resetForm({ values: initialValues });
  };

  return (
    <Screen
      header={<PlainHeader title={title} subtitle={subtitle} />}
      footer={<SubmitButton label={submitLabel} isFlexible />}
    >
      <ScrollContent failedValidationCount={isSubmitting ? 0 : submitCount}>
        {draft?.isRestored && (
          <RestoredDraftNotice isDisabled={isSubmitting} onDiscard={discardRestoredDraft} />
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}
