import type { ReactNode } from 'react';

import { useCurrentUser } from '../../context/UserContext';
import { Banner } from '../feedback/Banner';

/** Tells a visitor or an unconfirmed customer where their request stands. */
export function OnboardingBanner(): ReactNode {
  const { role, isLinkConfirmed } = useCurrentUser();
  if (role === 'visitor')
    return (
      <Banner
        tone="info"
        icon="hourglass-outline"
        message="We're verifying your company. Browse and ask us anything meanwhile."
      />
    );
  if (role === 'customer' && !isLinkConfirmed)
    return (
      <Banner
        tone="info"
        icon="hourglass-outline"
        message="Reports open once your coordinator confirms your account."
      />
    );
  return null;
}
