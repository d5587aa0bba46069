/** Matches as the server's search does: each word of `term` occurs in one of `fields`. */
export function matchesSearch(fields: string[], term = ''): boolean {
  const text = fields.join(' ').toLowerCase();
  return term
    .toLowerCase()
    .split(/[\s,]+/)
    .every((word) => text.includes(word));
}
