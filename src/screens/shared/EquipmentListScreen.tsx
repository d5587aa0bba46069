import { type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '../../components/controls/Chip';
import { FilterChip } from '../../components/controls/FilterChip';
import { SearchBar } from '../../components/controls/SearchBar';
import { EquipmentCard } from '../../components/equipment/EquipmentCard';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser } from '../../context/UserContext';
import { getSiteOptions } from '../../hooks/data/optionSources';
import { useSearch } from '../../hooks/data/useSearch';
import { useEquipmentList, useEquipmentStatusCounts } from '../../hooks/equipment/useEquipment';
import { statuses } from '../../theme';
import type { EquipmentStatus } from '../../types/api';
import type { SelectOption } from '../../types/list';

const STATUS_ORDER: EquipmentStatus[] = ['down', 'under_service', 'running', 'decommissioned'];

export function EquipmentListScreen(): ReactNode {
  const { role } = useCurrentUser();
  const search = useSearch();
  const [site, setSite] = useState<SelectOption | null>(null);
  const [status, setStatus] = useState<EquipmentStatus>();
  const scope = { search: search.term, siteId: site?.id };
  const query = useEquipmentList({ ...scope, status });
  const counts = useEquipmentStatusCounts(scope);

  const isFiltered = Boolean(search.term || site || status);
  const clearFilters = (): void => {
    search.clearText();
    setSite(null);
    setStatus(undefined);
  };

  const filters = (
    <ChipRow>
      <FilterChip
        title="Site"
        noneLabel="All sites"
        source={getSiteOptions()}
        value={site}
        onChange={setSite}
      />
      <Chip
        label="All"
        count={counts?.reduce((total, { count }) => total + count, 0)}
        isSelected={!status}
        onPress={() => setStatus(undefined)}
      />
      {STATUS_ORDER.map((option) => {
        const count = counts?.find((row) => row.status === option)?.count ?? 0;
        return (
          (count > 0 || option === status) && (
            <Chip
              key={option}
              label={statuses[option].label}
              count={count}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          )
        );
      })}
    </ChipRow>
  );

  return (
    <Screen
      header={
        <ListHeader title="Equipment">
          <SearchBar
            value={search.text}
            onChange={search.setText}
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
        empty={{
          icon: 'cube-outline',
          title: 'No equipment yet',
          message:
            role === 'customer'
              ? 'Your coordinator will add units after onboarding.'
              : 'Units appear here once you have a job on them.',
          action: { label: 'Check again', onPress: query.refetch },
        }}
      />
    </Screen>
  );
}
