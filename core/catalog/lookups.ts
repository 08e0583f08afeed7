import { groupBy } from '../common/collections'
import { memoize } from '../common/memoize'

/** A look-up from key to items whose index is built on first use. */
export function createGroupLookup<T, K>(
  listItems: () => readonly T[],
  getKeys: (item: T) => readonly K[],
): (key: K) => readonly T[] {
  const getGroups = memoize(() => groupBy(listItems(), getKeys))
  return (key) => getGroups().get(key) ?? []
}

interface Table<T> {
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
