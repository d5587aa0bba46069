import type { ReactNode } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import {
  buildProfileSchema,
  getProfileValues,
  ProfileFields,
  type ProfileValues,
} from '../../components/profile/ProfileFields';
import { getAccessScope } from '../../context/QueryCacheProvider';
import { useCurrentUser } from '../../context/UserContext';
import { showToast } from '../../context/toastStore';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import { useProfileSave } from '../../hooks/session/useProfile';
import { getLinkStatus } from '../../utils/onboarding';

export function ProfileFormScreen(): ReactNode {
  const user = useCurrentUser();
  const saveProfile = useProfileSave();
  const isRejected = getLinkStatus(user) === 'rejected';

  const handleSubmit = async (values: ProfileValues, exitForm: ExitScreen): Promise<void> => {
    const savedUser = await saveProfile(values);
    // A new access scope has already replaced this screen's navigator.
    if (getAccessScope(savedUser) !== getAccessScope(user)) return;
    showToast(isRejected ? 'Request sent' : 'Profile saved');
    exitForm();
  };

  return (
    <FormScreen
      title="Edit profile"
      submitLabel={isRejected ? 'Save and ask again' : 'Save profile'}
      initialValues={getProfileValues(user)}
      validationSchema={buildProfileSchema(user)}
      onSubmit={handleSubmit}
    >
      {isRejected && (
        <Banner tone="warning" icon="alert-circle-outline" message={user.rejectReason} />
      )}
      <ProfileFields user={user} />
    </FormScreen>
  );
}
