import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { usePagedQuery } from '../../hooks/data/usePagedQuery';
import { useSearch } from '../../hooks/data/useSearch';
import { colors, spacing } from '../../theme';
import type { OptionSource, SelectOption } from '../../types/list';
import { SearchBar } from '../controls/SearchBar';
import { Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { ListLayout } from '../layout/ListLayout';

type ListProps = {
  source: OptionSource;
  selectedId: string | undefined;
  /** Adds a first row, such as "All sites", that selects null. */
  noneLabel?: string;
  onSelect(option: SelectOption | null): void;
  onClose(): void;
};

export function SelectSheet({
  isVisible,
  title,
  ...listProps
}: ListProps & { isVisible: boolean; title: string }): ReactNode {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={listProps.onClose} hasList>
      <OptionList {...listProps} />
    </Sheet>
  );
}

function OptionList({ source, selectedId, noneLabel, onSelect, onClose }: ListProps): ReactNode {
  const search = useSearch();
  const query = usePagedQuery([...source.queryKey, 'options', search.term], (cursor) =>
    source.fetchPage({ search: search.term, cursor }),
  );

  const renderOption = (label: string, option: SelectOption | null): ReactNode => (
    <View>
      <ListRow
        title={label}
        accessibilityState={{ selected: option?.id === selectedId }}
        subtitle={option?.description}
        trailing={
          option?.id === selectedId && (
            <Icon name="checkmark-circle" size={24} color={colors.primary} />
          )
        }
        onPress={() => {
          onSelect(option);
          onClose();
        }}
      />
      <Divider />
    </View>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          value={search.text}
          onChange={search.setText}
          placeholder={source.searchPlaceholder}
        />
      </View>
      <ListLayout
        query={query}
        itemGap={0}
        renderItem={(option, index) => (
          <View>
            {index === 0 && !!noneLabel && !search.term && renderOption(noneLabel, null)}
            {renderOption(option.label, option)}
          </View>
        )}
        empty={{ icon: 'list-outline', title: 'Nothing to choose', message: source.emptyMessage }}
        onClearFilters={search.term ? search.clearText : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
});
