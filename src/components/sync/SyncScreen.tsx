import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Screen } from '@/components/core/Screen'
import { TrainingDownloadsSection } from '@/components/training/TrainingDownloadsSection'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useNotAppliedWork } from '@/lib/jobs/offline/useNotAppliedWork'
import { useLayout } from '@/lib/layout/useLayout'
import { useManualSync } from '@/lib/sync/useManualSync'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import { useUnreadableRecords } from '@/lib/sync/useUnreadableRecords'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { selectUnsentCount } from '@/state/syncStore'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

import { DownloadsSection } from './DownloadsSection'
import { NotAppliedSection } from './NotAppliedSection'
import { type SyncSummary, SyncSummaryCard } from './SyncSummaryCard'
import { UnreadableSection } from './UnreadableSection'
import { FailedUploadsSection, RunningUploadsSection } from './UploadSections'
import { WaitingSection } from './WaitingSection'

function getSummary(unsentCount: number, reviewCount: number): SyncSummary {
  if (reviewCount > 0) return 'needsReview'
  return unsentCount > 0 ? 'unsent' : 'synced'
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync')
  const { isTablet, isWide } = useLayout()
  const canHoldSteps = useHasRole(...STEP_HOLDER_ROLES)
  const manualSync = useManualSync()
  const unsentCount = useSyncState(selectUnsentCount)
  const notAppliedCount = useNotAppliedWork().length
  const unreadableCount = useUnreadableRecords().recordCount
  const summary = getSummary(unsentCount, notAppliedCount + unreadableCount)

  const footer = unsentCount > 0 && (
    <Button
      size="large"
      icon={RefreshIcon}
      label={t('syncNow')}
      isLoading={manualSync.isPending}
      onPress={manualSync.mutate}
      className={isTablet ? 'min-w-64 self-end' : undefined}
    />
  )

  return (
    <Screen title={t('title')} offlineMessage={t('offlineMessage')} footer={footer}>
      <View className={mergeClasses('gap-5', isTablet && 'grow', isWide && 'flex-row')}>
        {(isTablet || summary === 'synced') && (
          <SyncSummaryCard summary={summary} className={isWide ? 'flex-[2]' : undefined} />
        )}
        <View className={mergeClasses('gap-5', isWide ? 'flex-[3]' : 'grow')}>
          <FailedUploadsSection />
          <NotAppliedSection />
          <UnreadableSection />
          <RunningUploadsSection />
          <WaitingSection />
          {canHoldSteps && <DownloadsSection />}
          <TrainingDownloadsSection />
        </View>
      </View>
    </Screen>
  )
}
