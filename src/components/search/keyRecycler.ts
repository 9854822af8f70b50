/**
 * Returns a function that maps unique `ids` to React keys. An id keeps its key from the previous
 * call, so its row does not render. A new id takes the key of a removed one, so its row is updated
 * and not mounted.
 */
export function createKeyRecycler(): (ids: string[]) => number[] {
  let keyById = new Map<string, number>();
  let nextKey = 0;
  return (ids) => {
    const idSet = new Set(ids);
    const freeKeys = [...keyById].filter(([id]) => !idSet.has(id)).map(([, key]) => key);
    keyById = new Map(ids.map((id) => [id, keyById.get(id) ?? freeKeys.shift() ?? nextKey++]));
    return [...keyById.values()];
  };
}
