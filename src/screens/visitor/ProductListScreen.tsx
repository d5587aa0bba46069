import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';

export function ProductListScreen(): ReactNode {
  return (
    <Screen header={<ListHeader title="Products" />}>
      <EmptyState icon="grid-outline" title="No products" message="Products appear here." />
    </Screen>
  );
}
