/** Returns the fields of `after` whose JSON values differ from those of `before`. */
export function getChangedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
