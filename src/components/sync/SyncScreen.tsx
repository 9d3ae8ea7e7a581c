import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { EmptyState } from '@/components/core/EmptyState'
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
import { UnreadableSection } from './UnreadableSection'
import { FailedUploadsSection, RunningUploadsSection } from './UploadSections'
import { WaitingSection } from './WaitingSection'

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync')
  const { isTablet } = useLayout()
  const canHoldSteps = useHasRole(...STEP_HOLDER_ROLES)
  const manualSync = useManualSync()
  const unsentCount = useSyncState(selectUnsentCount)
  const notAppliedCount = useNotAppliedWork().length
  const unreadableCount = useUnreadableRecords().recordCount
  const isSynced = unsentCount + notAppliedCount + unreadableCount === 0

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
      <View className={mergeClasses('gap-5', isTablet && 'flex-row flex-wrap items-start')}>
        <View className={mergeClasses('gap-5', isTablet && 'min-w-96 flex-[3]')}>
          {isSynced && (
            <Card className="p-0">
              <EmptyState
                icon={Tick02Icon}
                tone="success"
                title={t('synced.title')}
                message={t('synced.message')}
              />
            </Card>
          )}
          <FailedUploadsSection />
          <NotAppliedSection />
          <UnreadableSection />
          <RunningUploadsSection />
          <WaitingSection />
        </View>
        <View className={mergeClasses('gap-5', isTablet && 'min-w-80 flex-[2]')}>
          {canHoldSteps && <DownloadsSection />}
          <TrainingDownloadsSection />
        </View>
      </View>
    </Screen>
  )
}
