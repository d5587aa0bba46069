import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';

export function EnquiryListScreen(): ReactNode {
  return (
    <Screen header={<ListHeader title="Enquiries" />}>
      <EmptyState icon="pricetags-outline" title="No enquiries" message="Enquiries appear here." />
    </Screen>
  );
}
