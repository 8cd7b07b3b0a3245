import { open } from '@op-engineering/op-sqlite'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { Database, SqlValue } from '../Database'

export function openNativeDatabase(dataDirectory: string): Database {
  const connection = open({ name: 'orbquill.sqlite', location: dataDirectory })
  // op-sqlite defers a batch, so a later statement could otherwise overtake it.
  const enqueue = createSerialQueue()
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await enqueue(() => connection.execute(sql, parameters))
      return rows as Row[]
    },
    async executeTransaction(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length === 0) return
      await enqueue(() =>
        connection.executeBatch(
          statements.map(({ sql, parameters }) =>
            parameters?.length ? [sql, parameters] : [sql]
          )
        )
      )
    },
  }
}
