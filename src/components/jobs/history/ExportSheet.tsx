import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Notice } from '@/components/core/Notice'
import { ProgressBar } from '@/components/core/ProgressBar'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { ExportControl, ExportProgress } from '@/lib/jobs/history/export/useExport'
import { getErrorCode } from '@/lib/query/getErrorCode'
import type { ErrorCode } from '@domain/common/errors'

type ExportKind = 'report' | 'csv'

interface ExportSheetProps {
  kind: ExportKind
  description: string
  control: ExportControl
}

/** A retry cannot succeed after these. */
const LIMIT_ERROR_CODES: ErrorCode[] = ['jobs.export_too_large', 'jobs.report_too_large']

function Progress({
  kind,
  progress
}: {
  kind: ExportKind
  progress: ExportProgress | null
}): ReactNode {
  const { t } = useTranslation('jobHistory')
  const label = progress
    ? t(`${kind}.progress`, { completedCount: progress.completedCount, count: progress.totalCount })
    : t('export.preparing')
  return (
    <View className="gap-2">
      <ProgressBar
        label={label}
        fraction={progress ? progress.completedCount / progress.totalCount : 0}
      />
      <Text variant="captionStrong">{label}</Text>
    </View>
  )
}

/** The progress or the failure of an export. Renders nothing while it is idle. */
export function ExportSheet({ kind, description, control }: ExportSheetProps): ReactNode {
  const { t } = useTranslation(['jobHistory', 'common'])
  const { state, startExport, cancelExport } = control
  if (state.status === 'idle') return null

  const canRetry =
    state.status === 'failed' && !LIMIT_ERROR_CODES.includes(getErrorCode(state.error))
  const footer = (
    <>
      {canRetry && <Button size="large" label={t('common:retry')} onPress={startExport} />}
      <Button variant="secondary" label={t('common:cancel')} onPress={cancelExport} />
    </>
  )
  return (
    <Sheet title={t(`${kind}.action`)} footer={footer} onClose={cancelExport}>
      <Text variant="secondary" color="foreground-muted">
        {description}
      </Text>
      {state.status === 'failed' ? (
        <Notice tone="danger" title={t('export.failed')} message={getErrorMessage(state.error)} />
      ) : (
        <Progress kind={kind} progress={state.progress} />
      )}
    </Sheet>
  )
}
