import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { Column } from './Stack';
import { useRefreshControl } from './useRefreshControl';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { colors, sizes, spacing } from '../../theme';
import type { ListQuery } from '../../types/list';
import { AppText } from '../display/AppText';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { EmptyState, type EmptyStateProps, ErrorState } from '../feedback/EmptyState';
import { Skeleton, type SkeletonShape } from '../feedback/Skeleton';

type Props<Item> = {
  query: ListQuery<Item>;
  renderItem(item: Item, index: number): ReactNode;
  empty: EmptyStateProps;
  /** Pass while a search or filter is active; an empty list then offers to clear it. */
  onClearFilters?(): void;
  /** Consecutive items with the same title form a group under that heading. */
  getGroup?(item: Item): { title: string; color?: string };
  /** Pinned above the list, which also keeps a filter's sheet from nesting in this FlatList. */
  filters?: ReactNode;
  header?: ReactNode;
  /** Replaces the default connection banner. */
  banner?: ReactNode;
  skeletonShape?: SkeletonShape;
  itemGap?: number;
  hasFloatingButton?: boolean;
};

/** A virtualised list with pagination, pull to refresh, and its loading, empty and error states. */
export function ListLayout<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  onClearFilters,
  getGroup,
  filters,
  header,
  banner,
  skeletonShape,
  itemGap = spacing.md,
  hasFloatingButton,
}: Props<Item>): ReactNode {
  const { items, error } = query;
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom =
    useBottomInset() + spacing.gutter + (hasFloatingButton ? sizes.largeTouchTarget : 0);

  const renderPlaceholder = (): ReactNode => {
    if (!items)
      return error ? (
        <ErrorState error={error} onRetry={query.refetch} />
      ) : (
        <Skeleton shape={skeletonShape} />
      );
    if (!onClearFilters) return <EmptyState {...empty} />;
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Try a different search or filter."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  };

  const renderGroupHeading = (item: Item, index: number): ReactNode => {
    const group = getGroup?.(item);
    const previousItem = items?.[index - 1];
    if (!group || (previousItem && getGroup?.(previousItem).title === group.title)) return null;
    return (
      <AppText variant="label" role="heading" color={group.color}>
        {group.title}
      </AppText>
    );
  };

  return (
    <>
      {!!filters && <Column style={styles.filters}>{filters}</Column>}
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <Column style={{ marginBottom: itemGap }}>
            {renderGroupHeading(item, index)}
            {renderItem(item, index)}
          </Column>
        )}
        ListHeaderComponent={
          <Column>
            {items && (banner ?? <ConnectionBanner error={error} onRetry={query.refetch} />)}
            {header}
            {/* Adds one gap below the header only if the header has content. */}
            <Column />
          </Column>
        }
        ListEmptyComponent={<Column style={styles.placeholder}>{renderPlaceholder()}</Column>}
        ListFooterComponent={
          query.isLoadingMore ? (
            <ActivityIndicator aria-label="Loading more" color={colors.primary} />
          ) : null
        }
        onEndReached={query.loadMore}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: filters ? spacing.xs : spacing.lg, paddingBottom },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  placeholder: { flexGrow: 1 },
});
