import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';

export function OnboardingScreen(): ReactNode {
  return (
    <Screen header={<ListHeader title="Onboarding" />}>
      <EmptyState
        icon="person-add-outline"
        title="No requests"
        message="New sign-ups appear here."
      />
    </Screen>
  );
}
