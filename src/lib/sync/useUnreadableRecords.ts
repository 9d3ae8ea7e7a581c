import { useQuery } from '@tanstack/react-query'
import { unparse } from 'papaparse'

import { useServices } from '@/services/services'

import { useSyncEngine } from './useSyncEngine'

interface UnreadableRecords {
  recordCount: number
  shareRecords(): Promise<void>
  deleteRecords(): Promise<void>
}

/** The stored records that could not be parsed and were set aside. */
export function useUnreadableRecords(): UnreadableRecords {
  const { storage } = useSyncEngine()
  const { documentExporter } = useServices()
  const { data: records = [], refetch } = useQuery({
    queryKey: ['unreadableRecords'],
    queryFn: () => storage.readUnreadableRecords()
  })

  return {
    recordCount: records.length,
    shareRecords: () =>
      documentExporter.shareCsv({
        csv: unparse(records, { escapeFormulae: /^[=+\-@\t\r]/ }),
        fileName: 'stepmark-unreadable-records.csv'
      }),
    async deleteRecords() {
      await storage.removeUnreadableRecords(records.map(({ id }) => id))
      await refetch()
    }
  }
}
