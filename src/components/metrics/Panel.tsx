import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Notice } from '@/components/core/Notice'
import { Skeleton } from '@/components/core/Skeleton'
import { Text } from '@/components/core/Text'
import type { Loadable } from '@/lib/query/loadable'
import { mergeClasses } from '@/lib/theme/mergeClasses'

/** Every row of a panel draws the divider above itself. */
export const DIVIDER_CLASSES = 'border-t border-border'

interface PanelProps {
  title: string
  /** Shown at the end of the title's line. */
  accessory?: ReactNode
  className?: string
  children: ReactNode
}

/** A titled card without padding. It fills the height of its column. */
export function Panel({ title, accessory, className, children }: PanelProps): ReactNode {
  return (
    <Card
      role="region"
      aria-label={title}
      className={mergeClasses('grow overflow-hidden p-0', className)}
    >
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 px-4 py-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  )
}

export function PanelMessage({ text }: { text: string }): ReactNode {
  return (
    <View className={mergeClasses('grow justify-center p-4', DIVIDER_CLASSES)}>
      <Text variant="secondary" color="foreground-muted" className="text-center">
        {text}
      </Text>
    </View>
  )
}

export function PanelFootnote({ text }: { text: string }): ReactNode {
  return (
    <View className={mergeClasses('mt-auto px-4 py-2.5', DIVIDER_CLASSES)}>
      <Text variant="caption" color="foreground-muted">
        {text}
      </Text>
    </View>
  )
}

export function PanelButton(props: { label: string; onPress(): void }): ReactNode {
  return (
    <Button
      variant="plain"
      className={mergeClasses('mt-auto rounded-none', DIVIDER_CLASSES)}
      {...props}
    />
  )
}

/** The loading, offline and error states in the size of a row. Renders nothing once ready. */
export function PanelLoadState({ loadable }: { loadable: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation()
  if (loadable.status === 'ready') return null
  if (loadable.status === 'offline') return <PanelMessage text={t('offline.notLoadedTitle')} />
  return (
    <View className="px-4 pb-4">
      {loadable.status === 'error' ? (
        <Notice
          tone="danger"
          title={t('loadFailed')}
          action={{ label: t('retry'), onPress: loadable.retry }}
        />
      ) : (
        <Skeleton rowCount={1} />
      )}
    </View>
  )
}
