import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/controls/Button';
import { Form } from '../../components/form/Form';
import { FormTextField } from '../../components/form/FormFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SplitRow } from '../../components/layout/Stack';
import { showToast } from '../../context/toastStore';
import { useAction } from '../../hooks/data/useAction';
import { useSignIn } from '../../hooks/session/useSignIn';
import { fonts } from '../../theme';
import type { AuthScreenProps } from '../../types/navigation';
import { normalizeDigits } from '../../utils/numbers';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

const validationSchema = object({
  code: string().required('Enter the 6-digit code.').length(CODE_LENGTH, 'Enter the 6-digit code.'),
});

export function VerifyCodeScreen({ navigation, route }: AuthScreenProps<'VerifyCode'>): ReactNode {
  const { email, challengeId } = route.params;
  const { requestCode, verifyCode } = useSignIn();
  const [resendCode, isResending] = useAction(async () => {
    navigation.setParams({ challengeId: await requestCode(email) });
    showToast('New code sent');
  });

  return (
    <AuthLayout
      title="Check your email"
      message={`Enter the code that we sent to ${email}. It works for 10 minutes.`}
    >
      <Form
        key={challengeId}
        initialValues={{ code: '' }}
        validationSchema={validationSchema}
        onSubmit={({ code }) => verifyCode(challengeId, code)}
      >
        {({ values, setFieldValue, submitForm }) => {
          const handleChange = async (text: string): Promise<void> => {
            // Pasted text may contain spaces or the words around the code.
            const code = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
            await setFieldValue('code', code);
            if (code.length === CODE_LENGTH && code !== values.code) await submitForm();
          };
          return (
            <>
              <FormTextField
                name="code"
                label="6-digit code"
                autoFocus
                inputMode="numeric"
                autoComplete="one-time-code"
                onChangeText={handleChange}
                style={styles.code}
              />
              <SubmitButton label="Continue" />
              <SplitRow>
                <Button label="Change email" variant="text" onPress={() => navigation.goBack()} />
                <ResendButton isLoading={isResending} onPress={resendCode} />
              </SplitRow>
            </>
          );
        }}
      </Form>
    </AuthLayout>
  );
}

function ResendButton(props: { isLoading: boolean; onPress(): void }): ReactNode {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      {...props}
      variant="text"
      label={isWaiting ? `Resend in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={isWaiting}
    />
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', fontFamily: fonts.bold, fontSize: 26, letterSpacing: 10 },
});
