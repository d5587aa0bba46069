import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { GradientHeader } from '../../components/header/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Column } from '../../components/layout/Stack';
import {
  buildProfileSchema,
  getProfileValues,
  ProfileFields,
} from '../../components/profile/ProfileFields';
import { useCurrentUser } from '../../context/UserContext';
import { useProfileSave } from '../../hooks/session/useProfile';
import { useSignOut } from '../../hooks/session/useSignOut';
import { colors, spacing } from '../../theme';

export function ProfileSetupScreen(): ReactNode {
  const user = useCurrentUser();
  const saveProfile = useProfileSave();
  const [signOut] = useSignOut();

  const header = (
    <GradientHeader>
      <Column gap={0} style={styles.title}>
        <AppText variant="bodySmall" color={colors.textInverse}>
          Welcome to Plenum
        </AppText>
        <AppText variant="display" role="heading" color={colors.textInverse}>
          Set up your profile
        </AppText>
      </Column>
    </GradientHeader>
  );

  return (
    <Form
      initialValues={getProfileValues(user)}
      validationSchema={buildProfileSchema(user)}
      onSubmit={saveProfile}
    >
      {({ isSubmitting, submitCount }) => (
        <Screen header={header} footer={<SubmitButton label="Continue" isFlexible />}>
          <ScrollContent failedValidationCount={isSubmitting ? 0 : submitCount}>
            <ProfileFields user={user} />
            <Button label="Use another account" variant="text" onPress={signOut} />
          </ScrollContent>
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
