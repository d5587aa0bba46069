export type Page<Item> = { results: Item[]; next: string | null };

export type ListQuery<Item> = {
  /** Undefined until the first page is loaded or restored from the cache. */
  items: Item[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  isLoadingMore?: boolean;
  loadMore?(): void;
};

export type SelectOption = { id: string; label: string; description?: string };

export type OptionSource = {
  queryKey: unknown[];
  searchPlaceholder: string;
  emptyMessage: string;
  fetchPage(params: { search?: string; cursor?: string }): Promise<Page<SelectOption>>;
};
