import CloudDownloadIcon from '@hugeicons/core-free-icons/CloudDownloadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { DownloadStatus } from '@/components/sync/DownloadStatus'
import { showError } from '@/lib/feedback/toast'
import { useAutomaticDownloadIds, useTrainingDownload } from '@/lib/training/useTrainingDownload'
import { useTrainingEngine, useTrainingState } from '@/lib/training/useTrainingEngine'
import type { ProcedureVersion } from '@domain/procedures/types'

/** Also lets the user request or remove a download that is not automatic. */
export function TrainingDownloadStatus({ version }: { version: ProcedureVersion }): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'detail' })
  const { cache } = useTrainingEngine()
  const { procedureId } = version
  const download = useTrainingDownload(version)
  const isAutomatic = useAutomaticDownloadIds()?.includes(procedureId)
  const isManual = useTrainingState((state) => state.storedProcedures[procedureId]?.isManual)

  function toggleDownload(): void {
    cache.storeProcedure(procedureId, { isManual: !isManual }).catch(showError)
  }

  if (isAutomatic) return <DownloadStatus download={download} />
  if (!isManual) {
    return (
      <Button
        variant="secondary"
        icon={CloudDownloadIcon}
        label={t('download')}
        onPress={toggleDownload}
      />
    )
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="min-w-28 flex-1">
        <DownloadStatus download={download} />
      </View>
      <Button
        variant="plain"
        label={t('removeDownload')}
        className="px-0"
        onPress={toggleDownload}
      />
    </View>
  )
}
