import { useQuery } from '@tanstack/react-query'
import type { UseQueryResult } from '@tanstack/react-query'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { useServices } from '@/runtime/RuntimeContext'
import type { RecordCounts } from '../backupSchema'
import {
  countExportableRecords,
  countUnfinishedRecordings,
} from '../storage/readRecords'

export function useLocalCounts(): UseQueryResult<{
  recordCounts: RecordCounts
  unfinishedCount: number
}> {
  const { database } = useServices()
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'backupCounts'],
    queryFn: async () => ({
      recordCounts: await countExportableRecords(database),
      unfinishedCount: await countUnfinishedRecordings(database),
    }),
  })
}
