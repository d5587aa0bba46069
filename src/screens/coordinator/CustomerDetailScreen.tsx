import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import {
  ContactsSection,
  LinkedUsersSection,
  SitesSection,
} from '../../components/customer/CustomerSections';
import { EquipmentCard } from '../../components/equipment/EquipmentCard';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useCustomer } from '../../hooks/customer/useCustomers';
import { useEquipmentList, useEquipmentStatusCounts } from '../../hooks/equipment/useEquipment';
import { colors } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { sumCounts } from '../../utils/counts';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactNode {
  const { customerId } = route.params;
  const query = useCustomer(customerId);
  const equipmentQuery = useEquipmentList({ customerId });
  const equipmentCounts = useEquipmentStatusCounts({ customerId });
  const customer = query.data;
  if (!customer) return <PendingScreen header={<DetailHeader title="Customer" />} query={query} />;

  const openEquipmentForm = (): void =>
    navigation.navigate('EquipmentForm', {
      customer: { id: customerId, label: customer.companyName },
    });

  return (
    <Screen
      header={
        <DetailHeader
          title={customer.companyName}
          subtitle={customer.taxId && `Tax ID ${customer.taxId}`}
          actions={
            <IconButton
              icon="create-outline"
              label="Edit customer"
              color={colors.textInverse}
              onPress={() => navigation.navigate('CustomerForm', { customer })}
            />
          }
          figures={[
            {
              label: 'Units',
              value: equipmentCounts ? formatNumber(sumCounts(equipmentCounts)) : '–',
            },
            { label: 'Sites', value: formatNumber(customer.sites.length) },
            { label: 'Added', value: formatDate(customer.createdAt) },
          ]}
        />
      }
    >
      <ListLayout
        query={equipmentQuery}
        skeletonShape="media"
        header={
          <>
            <ContactsSection customer={customer} />
            <SitesSection customer={customer} />
            <LinkedUsersSection customer={customer} />
            <Section
              title="Equipment"
              trailing={
                <Button label="Add unit" icon="add" variant="text" onPress={openEquipmentForm} />
              }
            />
          </>
        }
        renderItem={(equipment) => <EquipmentCard equipment={equipment} />}
        empty={{
          icon: 'cube-outline',
          title: 'No equipment yet',
          message: 'Add their first unit to schedule its service.',
        }}
      />
    </Screen>
  );
}
