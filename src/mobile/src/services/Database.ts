export type SqlValue = string | number | null

export interface SqlStatement {
  sql: string
  parameters?: SqlValue[]
}

/** One SQLite connection with FTS5. Calls run one at a time, in call order. */
export interface Database {
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
  /** Commits all of the statements or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>
}
