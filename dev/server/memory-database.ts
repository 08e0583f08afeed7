type Predicate<Row> = (row: Row) => boolean

interface TableDefinition<Row> {
  getKey(row: Row): string
  /** ON DELETE CASCADE: each parent table, and how to read the parent's key from a row. */
  parents: [object, (row: Row) => string | null][]
}

export function defineTable<Row>(
  getKey: (row: Row) => string,
  parents: TableDefinition<Row>['parents'] = [],
): TableDefinition<Row> {
  return { getKey, parents }
}

/** Rows by primary key, in insertion order. Rows are frozen: change them with `update`. */
class MemoryTable<Row> {
  private readonly rows = new Map<string, Row>()
  private readonly database: MemoryDatabase
  private readonly definition: TableDefinition<Row>

  constructor(database: MemoryDatabase, definition: TableDefinition<Row>) {
    this.database = database
    this.definition = definition
  }

  get(key: string): Row | undefined {
    return this.rows.get(key)
  }

  /** The rows that exist among `keys`, once each. */
  getMany(keys: readonly string[]): Row[] {
    return [...new Set(keys)].map((key) => this.get(key)).filter((row) => row !== undefined)
  }

  find(predicate: Predicate<Row>): Row | undefined {
    return this.list().find(predicate)
  }

  list(predicate: Predicate<Row> = () => true): Row[] {
    return [...this.rows.values()].filter(predicate)
  }

  /** Inserts or replaces. */
  put(row: Row): Row {
    const storedRow = Object.freeze({ ...row })
    this.write(this.definition.getKey(row), storedRow)
    return storedRow
  }

  /** False when the key is taken. */
  tryInsert(row: Row): boolean {
    if (this.rows.has(this.definition.getKey(row))) return false
    this.put(row)
    return true
  }

  insert(row: Row): void {
    if (!this.tryInsert(row)) throw new Error(`Duplicate key ${this.definition.getKey(row)}`)
  }

  /** Ignores undefined values in `changes`, as Kysely does. */
  update(key: string, changes: Partial<Row>): Row | undefined {
    const row = this.get(key)
    const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined)
    return row && this.put({ ...row, ...Object.fromEntries(definedChanges) })
  }

  updateWhere(predicate: Predicate<Row>, changes: Partial<Row>): Row[] {
    return this.list(predicate).map(
      (row) => this.update(this.definition.getKey(row), changes) ?? row,
    )
  }

  delete(key: string): boolean {
    if (!this.rows.has(key)) return false
    this.write(key, undefined)
    this.database.cascadeDelete(this.definition, key)
    return true
  }

  /** Returns the deleted rows. */
  deleteWhere(predicate: Predicate<Row>): Row[] {
    const rows = this.list(predicate)
    for (const row of rows) this.delete(this.definition.getKey(row))
    return rows
  }

  deleteChildrenOf(parent: object, parentKey: string): void {
    for (const [table, getParentKey] of this.definition.parents) {
      if (table === parent) this.deleteWhere((row) => getParentKey(row) === parentKey)
    }
  }

  private write(key: string, row: Row | undefined): void {
    const setRow = (value: Row | undefined): void => {
      if (value === undefined) this.rows.delete(key)
      else this.rows.set(key, value)
    }
    const previousRow = this.get(key)
    this.database.recordUndo(() => setRow(previousRow))
    setRow(row)
  }
}

export class MemoryDatabase {
  private readonly tables = new Map<object, Pick<MemoryTable<never>, 'deleteChildrenOf'>>()
  private undoLog: (() => void)[] = []

  /** Every store that opens the same definition shares its rows, which is how stores join. */
  open<Row>(definition: TableDefinition<Row>): MemoryTable<Row> {
    if (!this.tables.has(definition)) this.tables.set(definition, new MemoryTable(this, definition))
    return this.tables.get(definition) as MemoryTable<Row>
  }

  cascadeDelete(parent: object, parentKey: string): void {
    for (const table of this.tables.values()) table.deleteChildrenOf(parent, parentKey)
  }

  recordUndo(undo: () => void): void {
    this.undoLog.push(undo)
  }

  commit(): void {
    this.undoLog = []
  }

  rollBack(): void {
    for (const undo of this.undoLog.splice(0).reverse()) undo()
  }
}
