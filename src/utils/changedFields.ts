/** Sending only changed fields keeps what a report or a colleague has written meanwhile. */
export function pickChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => value !== initial[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
