import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../context/UserContext';
import { getLinkStatus } from '../../utils/onboarding';
import { Banner } from '../feedback/Banner';

const WAITING_MESSAGES = {
  pending: "We're verifying your company. Browse and ask us anything meanwhile.",
  unconfirmed: 'Reports open once your coordinator confirms your account.',
};

/** Tells a visitor or an unconfirmed customer where their request stands. */
export function OnboardingBanner(): ReactNode {
  const navigation = useNavigation();
  const status = getLinkStatus(useCurrentUser());
  if (status === 'pending' || status === 'unconfirmed')
    return <Banner tone="info" icon="hourglass-outline" message={WAITING_MESSAGES[status]} />;
  if (status !== 'rejected') return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message="You're not linked to a company. See why and ask again."
      onPress={() => navigation.navigate('ProfileForm')}
    />
  );
}
