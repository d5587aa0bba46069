import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ChipRow } from '../../components/controls/Chip';
import { FilterChip } from '../../components/controls/FilterChip';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchBar } from '../../components/controls/SearchBar';
import { StatusChips } from '../../components/controls/StatusChips';
import { EquipmentCard } from '../../components/equipment/EquipmentCard';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { ScanLabelButton } from '../../components/label/ScanLabelButton';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { OnboardingBanner } from '../../components/onboarding/OnboardingBanner';
import { useCurrentUser } from '../../context/UserContext';
import { getSiteOptions } from '../../hooks/data/optionSources';
import { useSearch } from '../../hooks/data/useSearch';
import { useEquipmentList, useEquipmentStatusCounts } from '../../hooks/equipment/useEquipment';
import { statuses } from '../../theme';
import type { EquipmentStatus } from '../../types/api';
import type { SelectOption } from '../../types/list';
import type { MainStackParams, TabParams } from '../../types/navigation';
import { getStatusCount } from '../../utils/counts';

const STATUS_ORDER: EquipmentStatus[] = ['down', 'under_service', 'running', 'decommissioned'];

type Route = RouteProp<MainStackParams & TabParams, 'EquipmentList' | 'EquipmentTab'>;

export function EquipmentListScreen(): ReactNode {
  const navigation = useNavigation();
  const { customer, isDueSoon, status: initialStatus } = useRoute<Route>().params ?? {};
  const { role } = useCurrentUser();
  const search = useSearch();
  const [site, setSite] = useState<SelectOption | null>(null);
  const [status, setStatus] = useState(initialStatus);
  const scope = { search: search.term, siteId: site?.id, customerId: customer?.id, isDueSoon };
  const query = useEquipmentList({ ...scope, status });
  const counts = useEquipmentStatusCounts(scope);

  const isFiltered = Boolean(search.term || site || status);
  const clearFilters = (): void => {
    search.clearText();
    setSite(null);
    setStatus(undefined);
  };

  const openForm = (): void => navigation.navigate('EquipmentForm', { customer });

  const getGuidance = (): Pick<EmptyStateProps, 'message' | 'action'> => {
    if (isDueSoon) return { message: 'No unit is overdue or due in the next 30 days.' };
    if (role === 'customer')
      return {
        message: 'Your coordinator will add units after onboarding.',
        action: { label: 'Raise query', onPress: () => navigation.navigate('QueryForm', {}) },
      };
    if (role === 'coordinator')
      return {
        message: 'Add a unit to plan its jobs and keep its history.',
        action: { label: 'Add a unit', onPress: openForm },
      };
    return {
      message: 'Units appear here once you have a job on them.',
      action: { label: 'Check again', onPress: query.refetch },
    };
  };

  const statusOptions = STATUS_ORDER.filter(
    (option) => option === status || getStatusCount(counts ?? [], option) > 0,
  );
  const filters = (
    <ChipRow>
      <FilterChip
        title="Site"
        noneLabel="All sites"
        source={getSiteOptions(customer?.id)}
        value={site}
        onChange={setSite}
      />
      <StatusChips options={statusOptions} counts={counts} value={status} onChange={setStatus} />
    </ChipRow>
  );

  return (
    <Screen
      header={
        <ListHeader
          title={isDueSoon ? 'Due within 30 days' : 'Equipment'}
          // A preselected chip can be scrolled out of view.
          overline={customer?.label ?? (initialStatus && status && statuses[status].label)}
        >
          <SearchBar
            value={search.text}
            onChange={search.setText}
            trailing={<ScanLabelButton />}
            placeholder={
              role === 'customer' ? 'Serial number or model' : 'Serial, model or customer'
            }
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        filters={(isFiltered || !!query.items?.length) && filters}
        renderItem={(equipment) => <EquipmentCard equipment={equipment} />}
        onClearFilters={isFiltered ? clearFilters : undefined}
        header={<OnboardingBanner />}
        hasFloatingButton={role === 'coordinator'}
        empty={{
          icon: 'cube-outline',
          title: isDueSoon ? 'No services due' : 'No equipment yet',
          ...getGuidance(),
        }}
      />
      {role === 'coordinator' && <FloatingButton label="New unit" onPress={openForm} />}
    </Screen>
  );
}
