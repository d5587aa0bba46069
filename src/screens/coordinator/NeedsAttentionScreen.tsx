import { type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '../../components/controls/Chip';
import { SearchBar } from '../../components/controls/SearchBar';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';
import { DismissalList } from '../../components/planning/DismissalList';
import { PendingFindingsList } from '../../components/planning/PendingFindingsList';
import { useSearch } from '../../hooks/data/useSearch';

export function NeedsAttentionScreen(): ReactNode {
  const { text, term, setText, clearText } = useSearch();
  const [isDismissed, setIsDismissed] = useState(false);
  const List = isDismissed ? DismissalList : PendingFindingsList;
  return (
    <Screen
      header={
        <ListHeader title="Needs attention">
          <SearchBar value={text} onChange={setText} placeholder="Serial, model or customer" />
        </ListHeader>
      }
    >
      <List
        searchTerm={term}
        onClearFilters={term ? clearText : undefined}
        filters={
          <ChipRow>
            <Chip
              label="To review"
              isSelected={!isDismissed}
              onPress={() => setIsDismissed(false)}
            />
            <Chip label="Dismissed" isSelected={isDismissed} onPress={() => setIsDismissed(true)} />
          </ChipRow>
        }
      />
    </Screen>
  );
}
