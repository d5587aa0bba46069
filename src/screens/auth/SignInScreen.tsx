import type { ReactNode } from 'react';
import { object } from 'yup';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { Banner } from '../../components/feedback/Banner';
import { Form } from '../../components/form/Form';
import { FormTextField } from '../../components/form/FormFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSessionStore } from '../../context/sessionStore';
import { useSignIn } from '../../hooks/session/useSignIn';
import type { AuthScreenProps } from '../../types/navigation';
import { emailSchema } from '../../utils/contactSchemas';

const validationSchema = object({ email: emailSchema.required('Enter your email address.') });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { requestCode } = useSignIn();
  const hasSessionExpired = useSessionStore((state) => state.status === 'expired');

  const handleSubmit = async (values: { email: string }): Promise<void> => {
    const email = values.email.trim().toLowerCase();
    navigation.navigate('VerifyCode', { email, challengeId: await requestCode(email) });
  };

  return (
    <AuthLayout title="Welcome" message="We'll email you a 6-digit code. No password needed.">
      {hasSessionExpired && (
        <Banner
          tone="info"
          icon="lock-closed-outline"
          message="Your session has ended. Sign in again; any unsent work is still on this phone."
        />
      )}
      <Form
        initialValues={{ email: '' }}
        validationSchema={validationSchema}
        onSubmit={handleSubmit}
      >
        {({ submitForm }) => (
          <>
            <FormTextField
              name="email"
              label="Email"
              icon="mail-outline"
              placeholder="name@company.com"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
            <SubmitButton label="Sign in" />
          </>
        )}
      </Form>
    </AuthLayout>
  );
}
