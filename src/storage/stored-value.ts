import { number, object } from 'yup'

import { getServices } from '../services'

export interface StoredValue<Value> {
  /** Resolves to null when the key is absent or its record is unreadable. */
  read(): Promise<Value | null>
  /** This and `remove` reject after a rejected `read`, until a later one resolves. */
  write(value: Value): Promise<void>
  remove(): Promise<void>
}

interface StoredValueDefinition<Value> {
  key: string
  version: number
  /** A yup schema; `validateSync` throws on a value of the wrong shape. */
  schema: { validateSync(value: unknown): Value }
  /** By earlier version: converts that version's value to the current one, or throws. */
  migrations?: Record<number, (value: unknown) => Value>
}

/** The app holds only defaults for these keys, which must not replace the stored records. */
const failedReadKeys = new Set<string>()

async function readText(key: string): Promise<string | null> {
  try {
    const text = await getServices().keyValueStore.getItem(key)
    failedReadKeys.delete(key)
    return text
  } catch (error) {
    failedReadKeys.add(key)
    throw error
  }
}

function assertWritable(key: string): void {
  if (failedReadKeys.has(key)) throw new Error(`Cannot change key=${key}: its last read failed`)
}

/** Defines one JSON record, stored as `{ version, value }`. */
export function defineStoredValue<Value>({
  key,
  version,
  schema,
  migrations = {},
}: StoredValueDefinition<Value>): StoredValue<Value> {
  function parseRecord(text: string): Value {
    const recordSchema = object({ version: number().required() })
    const record: { version: number; value?: unknown } = recordSchema.validateSync(JSON.parse(text))
    if (record.version === version) return schema.validateSync(record.value)
    const migrateValue = migrations[record.version]
    if (!migrateValue) throw new Error(`Cannot read key=${key}: unknown version=${record.version}`)
    return migrateValue(record.value)
  }

  return {
    async read() {
      const text = await readText(key)
      if (text === null) return null
      try {
        return parseRecord(text)
      } catch {
        // The next write replaces `key`, so keep a copy that a later release can recover.
        await getServices().keyValueStore.setItem(`unreadable:${key}`, text)
        return null
      }
    },
    async write(value) {
      assertWritable(key)
      await getServices().keyValueStore.setItem(key, JSON.stringify({ version, value }))
    },
    async remove() {
      assertWritable(key)
      await getServices().keyValueStore.removeItem(key)
    },
  }
}
