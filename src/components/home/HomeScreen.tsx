import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Notice } from '@/components/core/Notice'
import { OfflineBanner } from '@/components/core/OfflineBanner'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import { MovedTagNotices } from '@/components/equipment/MovedTagNotices'
import { HandsFreeButton } from '@/components/handsFree/HandsFreeButton'
import { NotificationPrompt } from '@/components/push/NotificationPrompt'
import { SyncStatusNotice } from '@/components/sync/SyncStatusNotice'
import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import { useCountRefresh } from '@/lib/home/useCountRefresh'
import { useSetupChecklist } from '@/lib/home/useSetupChecklist'
import { useLayout } from '@/lib/layout/useLayout'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { HomeHeader } from './HomeHeader'
import { HomeJobs } from './HomeJobs'
import { IdleCard } from './IdleCard'
import { NextTrainingCard } from './NextTrainingCard'
import { ScanTagButton } from './ScanTagButton'
import { SetupChecklistCard } from './SetupChecklistCard'
import { TileGrid } from './TileGrid'

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home')
  const { isTablet, isWide } = useLayout()
  const { isAwaitingRole } = useCurrentUser()
  const canHoldJobs = useHasRole(...DESTINATIONS.myJobs.roles)
  const canReadJobs = useHasRole(...DESTINATIONS.jobHistory.roles)
  const checklist = useSetupChecklist()
  useCountRefresh()

  const idleCard = isTablet && !checklist ? <IdleCard /> : undefined
  const cards = (
    <>
      {canHoldJobs ? <HomeJobs fallback={idleCard} /> : <NextTrainingCard fallback={idleCard} />}
      {checklist && <SetupChecklistCard checklist={checklist} />}
      {canReadJobs && <NotificationPrompt />}
    </>
  )

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <HomeHeader />
      <OfflineBanner className="px-4 pb-2.5" />
      <ScrollView contentContainerClassName="grow gap-2.5 px-4 pb-4">
        <SyncStatusNotice />
        <MovedTagNotices />
        {isAwaitingRole && (
          <Notice title={t('awaitingRole.title')} message={t('awaitingRole.message')} />
        )}
        {isTablet ? (
          <View className={mergeClasses('grow gap-2.5', isWide && 'flex-row')}>
            <View className={mergeClasses('gap-2.5', isWide ? 'flex-[2]' : 'grow')}>{cards}</View>
            <TileGrid />
          </View>
        ) : (
          <>
            {cards}
            <TileGrid />
          </>
        )}
      </ScrollView>
      {!isTablet && (
        <View className="flex-row items-center gap-2 border-t border-border px-4 py-3">
          <ToastAnchor />
          <ScanTagButton size="large" className="flex-1" />
          <HandsFreeButton />
        </View>
      )}
    </SafeAreaView>
  )
}
