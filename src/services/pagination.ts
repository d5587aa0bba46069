import type { Page } from '../types/list';

/** Only the cursor of `next` is used, so that the token never goes to another address. */
export function getNextCursor(page: Page<unknown>): string | undefined {
  return page.next ? (new URL(page.next).searchParams.get('cursor') ?? undefined) : undefined;
}

export function mapPage<Item, Result>(
  page: Page<Item>,
  mapItem: (item: Item) => Result,
): Page<Result> {
  return { results: page.results.map(mapItem), next: page.next };
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor);
  return items;
}
