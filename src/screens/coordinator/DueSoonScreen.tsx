import { type ReactNode, useState } from 'react';

import { Button } from '../../components/controls/Button';
import { Chip, ChipRow } from '../../components/controls/Chip';
import { SearchBar } from '../../components/controls/SearchBar';
import { AppText } from '../../components/display/AppText';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { DueSiteCard } from '../../components/planning/DueSiteCard';
import { useSearch } from '../../hooks/data/useSearch';
import { useDueSiteList } from '../../hooks/planning/usePlanning';
import { colors } from '../../theme';
import type { SelectOption } from '../../types/list';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/numbers';
import { toggleItems } from '../../utils/selection';

export function DueSoonScreen({ navigation, route }: ScreenProps<'DueSoon'>): ReactNode {
  const search = useSearch();
  const [isOverdue, setIsOverdue] = useState(false);
  const query = useDueSiteList({ search: search.term, isOverdue });
  const selection = route.params?.selection ?? [];

  const toggleEquipment = (options: SelectOption[]): void =>
    navigation.setParams({ selection: toggleItems(selection, options) });

  const clearFilters = (): void => {
    search.clearText();
    setIsOverdue(false);
  };

  const selectionActions = (
    <>
      <Button
        variant="secondary"
        label="Clear"
        onPress={() => navigation.setParams({ selection: [] })}
      />
      <Button
        label={`Schedule ${formatCount(selection.length, 'unit')}`}
        isFlexible
        onPress={() => navigation.navigate('JobBatchForm', { equipment: selection })}
      />
    </>
  );

  return (
    <Screen
      header={
        <ListHeader title="Due soon">
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder="Serial, model or customer"
          />
        </ListHeader>
      }
      footer={selection.length > 0 && selectionActions}
    >
      <ListLayout
        query={query}
        filters={
          <ChipRow>
            <Chip label="All due" isSelected={!isOverdue} onPress={() => setIsOverdue(false)} />
            <Chip label="Overdue" isSelected={isOverdue} onPress={() => setIsOverdue(true)} />
          </ChipRow>
        }
        header={
          !!query.items?.length && (
            <AppText variant="bodySmall" color={colors.textSecondary}>
              {`Units that are overdue${isOverdue ? '' : ' or due within 30 days'} and have no open preventive job.`}
            </AppText>
          )
        }
        renderItem={(site) => (
          <DueSiteCard site={site} selection={selection} onToggle={toggleEquipment} />
        )}
        onClearFilters={search.term || isOverdue ? clearFilters : undefined}
        empty={{
          icon: 'calendar-outline',
          tone: 'success',
          title: 'Nothing to schedule',
          message: 'A unit appears here 30 days before its service, until it has a preventive job.',
          action: {
            label: 'View open jobs',
            onPress: () => navigation.navigate('JobList', { group: 'open' }),
          },
        }}
      />
    </Screen>
  );
}
