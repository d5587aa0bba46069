import type { ReactNode } from 'react';

import { Banner } from '../feedback/Banner';

export function WithdrawnBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      message="This job was cancelled or reassigned. Your draft can be sent only if your coordinator assigns it back to you."
    />
  );
}
