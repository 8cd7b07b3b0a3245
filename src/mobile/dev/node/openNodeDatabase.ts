import Libsql from 'libsql'
import type { Database, SqlValue } from '@/services/Database'

export interface NodeDatabase extends Database {
  close(): void
}

/** `path` can be `:memory:`. */
export function openNodeDatabase(path: string): NodeDatabase {
  const connection = new Libsql(path)

  function runStatement(
    statement: Libsql.Statement,
    parameters: SqlValue[] = []
  ): unknown[] {
    // libsql binds every number as a float; op-sqlite binds whole numbers as integers.
    const values = parameters.map((value) =>
      Number.isSafeInteger(value) ? BigInt(value as number) : value
    )
    if (statement.columns().length > 0) return statement.all(values)
    statement.run(values)
    return []
  }

  return {
    execute: async <Row>(sql: string, parameters?: SqlValue[]) =>
      runStatement(connection.prepare(sql), parameters) as Row[],
    async executeTransaction(statements) {
      const preparedStatements = new Map<string, Libsql.Statement>()
      connection.transaction(() => {
        for (const { sql, parameters } of statements) {
          const statement =
            preparedStatements.get(sql) ?? connection.prepare(sql)
          preparedStatements.set(sql, statement)
          runStatement(statement, parameters)
        }
      })()
    },
    close: () => void connection.close(),
  }
}
