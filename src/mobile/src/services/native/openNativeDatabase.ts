import { open } from '@op-engineering/op-sqlite'
import type { DB } from '@op-engineering/op-sqlite'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { Database, SqlValue } from '../Database'

export function openNativeDatabase(dataDirectory: string): Database {
  // op-sqlite defers a batch, so a later statement could otherwise overtake it.
  const enqueue = createSerialQueue()
  let connection: DB | undefined

  // Opening on first use turns a failure into the Retry screen instead of a crash at launch.
  function getConnection(): DB {
    connection ??= open({ name: 'orbquill.sqlite', location: dataDirectory })
    return connection
  }

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await enqueue(() =>
        getConnection().execute(sql, parameters)
      )
      return rows as Row[]
    },
    async executeTransaction(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length === 0) return
      await enqueue(() =>
        getConnection().executeBatch(
          statements.map(({ sql, parameters }) =>
            parameters?.length ? [sql, parameters] : [sql]
          )
        )
      )
    },
  }
}
