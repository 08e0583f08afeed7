import { sql, type RawBuilder } from 'kysely'

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)
}

/** A row of `table` as JSON with camelCase keys, which the plugin does not give nested values. */
export function toJsonObject<Row>(
  table: string,
  fields: readonly (keyof Row & string)[],
): RawBuilder<Row> {
  const pairs = fields.map((field) => `'${field}', ${table}.${toColumnName(field)}`)
  return sql.raw(`json_build_object(${pairs.join(', ')})`)
}

/** The SET clause of an upsert that overwrites every field of `row` but its key. */
export function referToExcluded<Row extends object>(
  row: Row,
  keyFields: readonly (keyof Row)[],
): Record<string, RawBuilder<never>> {
  return Object.fromEntries(
    Object.keys(row)
      .filter((field) => !keyFields.includes(field as keyof Row))
      .map((field) => [field, sql.raw<never>(`excluded.${toColumnName(field)}`)]),
  )
}
