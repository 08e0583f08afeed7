import { sql, type RawBuilder } from 'kysely'

/** For `where(column, '=', anyOf(values))`. Unlike `in`, it is one parameter and may be empty. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`
}
