import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { IconButton } from '@/components/core/IconButton'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { HandsFreeButton } from '@/components/handsFree/HandsFreeButton'
import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import { getDayPeriod } from '@/lib/home/getDayPeriod'
import { useLayout } from '@/lib/layout/useLayout'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useBadgeCounts } from '@/lib/navigation/useBadgeCounts'
import { useNowMs } from '@/lib/time/useNowMs'

import { ScanTagButton } from './ScanTagButton'

const LARGE_GREETING_MIN_WIDTH = 360

function InboxButton(): ReactNode {
  const { t } = useTranslation(['home', 'common'])
  const { inbox: count = 0 } = useBadgeCounts()
  return (
    <IconButton
      variant="outline"
      icon={DESTINATIONS.inbox.icon}
      label={count > 0 ? t('inboxWithCount', { count }) : t('common:destinations.inbox')}
      badgeCount={count}
      className="rounded-full"
      onPress={() => router.push(DESTINATIONS.inbox.path)}
    />
  )
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation(['home', 'common'])
  const { isTablet } = useLayout()
  const { displayName, orgName } = useCurrentUser()
  const hasInbox = useHasRole(...DESTINATIONS.inbox.roles)
  const greetingVariant =
    useWindowDimensions().width < LARGE_GREETING_MIN_WIDTH ? 'title' : 'display'
  const dayPeriod = getDayPeriod(useNowMs())

  return (
    <View className="min-h-20 flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1">
        <Text
          variant="caption"
          color="foreground-muted"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {orgName}
        </Text>
        <Text role="heading" variant={greetingVariant} maxFontSizeMultiplier={1.2}>
          {t(`greeting.${dayPeriod}`)}
        </Text>
      </View>
      {isTablet && <HandsFreeButton />}
      {isTablet && <ScanTagButton className="shrink" />}
      {hasInbox && <InboxButton />}
      <Pressable
        role="button"
        aria-label={t('common:destinations.settings')}
        className="active:opacity-70"
        onPress={() => router.push(DESTINATIONS.settings.path)}
      >
        <Avatar name={displayName} size={48} />
      </Pressable>
    </View>
  )
}
