import { number, object } from 'yup'

import { getServices } from '../services'

export interface StoredValue<Value> {
  /** Resolves to null when the key is absent or its record is unreadable. */
  read(): Promise<Value | null>
  write(value: Value): Promise<void>
  remove(): Promise<void>
}

interface StoredValueDefinition<Value> {
  key: string
  version: number
  /** A yup schema; `validateSync` throws on a value of the wrong shape. */
  schema: { validateSync(value: unknown): Value }
}

/** Defines one JSON record, stored as `{ version, value }`. */
export function defineStoredValue<Value>({
  key,
  version,
  schema,
}: StoredValueDefinition<Value>): StoredValue<Value> {
  function parseRecord(text: string): Value {
    const recordSchema = object({ version: number().required().oneOf([version]) })
    const record: { version: number; value?: unknown } = recordSchema.validateSync(JSON.parse(text))
    return schema.validateSync(record.value)
  }

  return {
    async read() {
      const { keyValueStore } = getServices()
      const text = await keyValueStore.getItem(key)
      if (text === null) return null
      try {
        return parseRecord(text)
      } catch {
        // The next write replaces `key`, so keep a copy that a later release can recover.
        await keyValueStore.setItem(`unreadable:${key}`, text)
        return null
      }
    },
    write: (value) => getServices().keyValueStore.setItem(key, JSON.stringify({ version, value })),
    remove: () => getServices().keyValueStore.removeItem(key),
  }
}
