import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import type { IdRegistry } from './id-registry'

export interface Source {
  /** Parses a JSON file of the source directory. `T` is asserted here and verified by the data tests. */
  read<T>(path: string): T
  ids: IdRegistry
}

export function createSource(directory: string, ids: IdRegistry): Source {
  return {
    read: <T>(path: string) => JSON.parse(readFileSync(join(directory, path), 'utf8')) as T,
    ids,
  }
}

export function requireValue<T>(value: T | undefined, description: string): T {
  if (value === undefined) throw new Error(`Source data has no ${description}`)
  return value
}

export function parseEnum<T extends string>(values: readonly T[], value: string): T {
  const match = values.find((candidate) => candidate === value)
  if (match === undefined) throw new Error(`"${value}" is not one of ${values.join(', ')}`)
  return match
}
