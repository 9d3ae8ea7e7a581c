import { router, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { clamp } from 'three/src/math/MathUtils.js'

import { CountBadge } from '@/components/core/CountBadge'
import { Icon } from '@/components/core/Icon'
import { Logo } from '@/components/core/Logo'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useLayout } from '@/lib/layout/useLayout'
import {
  type DestinationName,
  DESTINATIONS,
  listDestinationNames
} from '@/lib/navigation/destinations'
import { useBadgeCounts } from '@/lib/navigation/useBadgeCounts'
import { mergeClasses } from '@/lib/theme/mergeClasses'

const MAX_LABEL_FONT_SCALE = 1.2
const SIDEBAR_WIDTH = 216
/** Fits "Procedimientos" on one line at a font scale of 1. */
const RAIL_WIDTH = 108

/** Replaces the whole stack, so that the screens of the previous destination release their data. */
function openDestination(path: string): void {
  if (router.canDismiss()) router.dismissAll()
  router.replace(path)
}

interface SidebarItemProps {
  name: DestinationName
  badgeCount?: number
}

function SidebarItem({ name, badgeCount = 0 }: SidebarItemProps): ReactNode {
  const { t } = useTranslation()
  const { isWide } = useLayout()
  const { path, icon } = DESTINATIONS[name]
  const isSelected = `/${usePathname().split('/')[1]}` === path
  const color = isSelected ? 'primary' : 'foreground-muted'
  const label = t(`destinations.${name}`)

  return (
    <Pressable
      role="link"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => openDestination(path)}
      className={mergeClasses(
        'min-h-12 items-center rounded-control active:opacity-70',
        isWide ? 'flex-row gap-2.5 px-3' : 'gap-1 px-1 py-2.5',
        isSelected ? 'bg-surface-muted' : 'bg-surface',
        name === 'settings' && 'mt-auto'
      )}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant={isSelected ? 'heading' : 'body'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className={isWide ? 'flex-1 text-[15px]' : 'text-center text-[12px] leading-[15px]'}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} className={isWide ? undefined : 'absolute right-3 top-1'} />
    </Pressable>
  )
}

/** The tablet's navigation: labelled rows in landscape, a narrow rail in portrait. */
export function Sidebar(): ReactNode {
  const { t } = useTranslation()
  const { isWide } = useLayout()
  const insets = useSafeAreaInsets()
  const user = useCurrentUser()
  const badgeCounts = useBadgeCounts()
  const labelScale = clamp(useWindowDimensions().fontScale, 1, MAX_LABEL_FONT_SCALE)
  const width = isWide ? SIDEBAR_WIDTH : RAIL_WIDTH * labelScale

  return (
    <View
      role="navigation"
      style={{ width, paddingTop: insets.top, paddingBottom: insets.bottom }}
      className="border-r border-border bg-surface"
    >
      <View
        className={mergeClasses(
          'h-20 flex-row items-center gap-2.5',
          isWide ? 'px-5' : 'justify-center'
        )}
      >
        <Logo size={32} />
        {isWide && (
          <Text
            variant="heading"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            className="text-[18px]"
          >
            {t('appName')}
          </Text>
        )}
      </View>
      <ScrollView contentContainerClassName={`grow gap-0.5 pb-3 ${isWide ? 'px-3' : 'px-1'}`}>
        {listDestinationNames(user).map((name) => (
          <SidebarItem key={name} name={name} badgeCount={badgeCounts[name]} />
        ))}
      </ScrollView>
    </View>
  )
}
