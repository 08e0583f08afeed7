import { formatId, type IdPrefix } from '../../core/catalog/ids'

/** Source key to serial, per prefix. Entries are only ever added, so a serial is never reused. */
export type Serials = Partial<Record<IdPrefix, Record<string, number>>>

export interface IdRegistry {
  /** Returns the id of `sourceKey`, allocating the next serial if it has none. */
  assign(prefix: IdPrefix, sourceKey: string | number): string
  /** Returns the id of `sourceKey`; throws if it has none. */
  resolve(prefix: IdPrefix, sourceKey: string | number): string
}

/** `serials` is updated in place. */
export function createIdRegistry(serials: Serials): IdRegistry {
  return {
    assign(prefix, sourceKey) {
      const table = (serials[prefix] ??= {})
      const serial = (table[sourceKey] ??= Math.max(0, ...Object.values(table)) + 1)
      return formatId(prefix, serial)
    },
    resolve(prefix, sourceKey) {
      const serial = serials[prefix]?.[sourceKey]
      if (serial === undefined) throw new Error(`No ${prefix} has source key ${sourceKey}`)
      return formatId(prefix, serial)
    },
  }
}
