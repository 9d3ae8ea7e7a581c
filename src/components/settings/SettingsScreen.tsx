import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Screen } from '@/components/core/Screen'
import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useServices } from '@/services/services'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

import { AboutSection } from './AboutSection'
import { AccountSection } from './AccountSection'
import { DeviceSection } from './DeviceSection'
import { HandsFreeSection } from './HandsFreeSection'
import { LanguageSection } from './LanguageSection'
import { ProfileSection } from './ProfileSection'
import { ThemeSection } from './ThemeSection'
import { WorkSection } from './WorkSection'

const TWO_COLUMN_MIN_WIDTH = 740

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const { orgName } = useCurrentUser()
  const { headset } = useServices()
  const canHoldSteps = useHasRole(...STEP_HOLDER_ROLES)
  const { width, fontScale } = useWindowDimensions()
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH
  const columnClassName = mergeClasses('gap-5', hasTwoColumns && 'flex-1')

  return (
    <Screen isDestination title={t('destinations.settings')} subtitle={orgName}>
      <View className={hasTwoColumns ? 'flex-row gap-4' : 'gap-5'}>
        <View className={columnClassName}>
          <ProfileSection />
          <LanguageSection />
          <ThemeSection />
          {canHoldSteps && <WorkSection />}
          {(canHoldSteps || headset) && <HandsFreeSection />}
        </View>
        <View className={columnClassName}>
          <DeviceSection />
          <AboutSection />
          <AccountSection />
        </View>
      </View>
    </Screen>
  )
}
