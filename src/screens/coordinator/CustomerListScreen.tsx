import type { ReactNode } from 'react';

import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchBar } from '../../components/controls/SearchBar';
import { CustomerCard } from '../../components/customer/CustomerCard';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { useCustomerList } from '../../hooks/customer/useCustomers';
import { useSearch } from '../../hooks/data/useSearch';
import type { ScreenProps } from '../../types/navigation';

export function CustomerListScreen({ navigation }: ScreenProps<'CustomerList'>): ReactNode {
  const search = useSearch();
  const query = useCustomerList(search.term);
  const openForm = (): void => navigation.navigate('CustomerForm', {});
  return (
    <Screen
      header={
        <ListHeader title="Customers">
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder="Company, contact or mobile"
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        hasFloatingButton
        renderItem={(customer) => <CustomerCard customer={customer} />}
        onClearFilters={search.term ? search.clearText : undefined}
        empty={{
          icon: 'business-outline',
          title: 'No customers yet',
          message: 'Add a company with its site and contacts, then register its equipment.',
          action: { label: 'Add a customer', onPress: openForm },
        }}
      />
      <FloatingButton label="Add customer" onPress={openForm} />
    </Screen>
  );
}
