/** Adds each item to the group of every key that `getKeys` returns for it. Hermes has no `Map.groupBy`. */
export function groupBy<T, K>(
  items: readonly T[],
  getKeys: (item: T) => readonly K[],
): Map<K, [T, ...T[]]> {
  const groups = new Map<K, [T, ...T[]]>()
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key)
      if (!group) groups.set(key, [item])
      else if (group[group.length - 1] !== item) group.push(item)
    }
  }
  return groups
}

export function createRecord<K extends string, V>(
  keys: readonly K[],
  getValue: (key: K) => V,
): Record<K, V> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<K, V>
}

/** A stable ascending sort that computes each key once. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return items
    .map((item, index) => ({ item, index, key: getKey(item) }))
    .sort((a, b) => {
      if (a.key === b.key) return a.index - b.index
      return a.key < b.key ? -1 : 1
    })
    .map(({ item }) => item)
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0)
}
