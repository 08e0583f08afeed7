/** Defers `create` to the first call and caches its result. */
export function memoize<T extends object>(create: () => T): () => T {
  let value: T | undefined
  return () => (value ??= create())
}

/** Files each item under every key that `getKeys` returns for it. Hermes has no `Map.groupBy`. */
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

/** A look-up from key to items whose index is built on first use. */
export function createGroupLookup<T, K>(
  listItems: () => readonly T[],
  getKeys: (item: T) => readonly K[],
): (key: K) => readonly T[] {
  const getGroups = memoize(() => groupBy(listItems(), getKeys))
  return (key) => getGroups().get(key) ?? []
}

export function createRecord<K extends string, V>(
  keys: readonly K[],
  getValue: (key: K) => V,
): Record<K, V> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<K, V>
}

export interface Table<T> {
  list: () => readonly T[]
  find: (id: string) => T | undefined
  /** Throws if no record has `id`. */
  get: (id: string) => T
}

export function createTable<T extends { id: string }>(
  recordName: string,
  load: () => readonly T[],
): Table<T> {
  const list = memoize(load)
  const getIndex = memoize(() => new Map(list().map((record) => [record.id, record])))
  return {
    list,
    find: (id) => getIndex().get(id),
    get: (id) => {
      const record = getIndex().get(id)
      if (!record) throw new Error(`The catalog has no ${recordName} with id "${id}"`)
      return record
    },
  }
}
