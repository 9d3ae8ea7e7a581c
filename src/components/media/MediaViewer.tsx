import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { EmptyState } from '@/components/core/EmptyState'
import { IconButton } from '@/components/core/IconButton'
import { LoadableView } from '@/components/core/LoadableView'
import { Overlay } from '@/components/core/Overlay'
import { Text } from '@/components/core/Text'
import { isUploadPending, useMediaUri } from '@/lib/media/useMediaUri'
import { useBackButton } from '@/lib/navigation/useBackButton'
import { ThemeScope } from '@/providers/ThemeScope'
import { isVideoKey } from '@domain/media/mediaKey'

import { VideoPlayer } from './VideoPlayer'
import { ZoomablePhoto } from './ZoomablePhoto'

export interface MediaViewerProps {
  mediaKey: string
  title?: string
  subtitle?: string
  /** Adds a Remove button. */
  onRemove?(): void
  onClose(): void
}

function MediaContent({ mediaKey }: { mediaKey: string }): ReactNode {
  const { t } = useTranslation(['media', 'errors'])
  const loadableUri = useMediaUri(mediaKey)
  if (isUploadPending(loadableUri)) {
    const message = t('errors:media.upload_pending')
    return <EmptyState icon={CloudUploadIcon} title={t('pendingTitle')} message={message} />
  }
  return (
    <LoadableView loadable={loadableUri} skeletonRowCount={1}>
      {(uri) =>
        isVideoKey(mediaKey) ? (
          <VideoPlayer uri={uri} />
        ) : (
          <ZoomablePhoto uri={uri} label={t('photo')} />
        )
      }
    </LoadableView>
  )
}

export function MediaViewer({
  mediaKey,
  title,
  subtitle,
  onRemove,
  onClose
}: MediaViewerProps): ReactNode {
  const { t } = useTranslation(['media', 'common'])
  const shownTitle = title ?? t(isVideoKey(mediaKey) ? 'video' : 'photo')
  useBackButton(onClose)

  return (
    <Overlay>
      <ThemeScope scheme="dark" className="flex-1">
        <StatusBar style="light" />
        <View role="dialog" aria-modal aria-label={shownTitle} className="flex-1 bg-background">
          <SafeAreaView style={{ flex: 1 }}>
            <View className="flex-row items-center gap-2 p-2">
              <IconButton icon={Cancel01Icon} label={t('common:close')} onPress={onClose} />
              <View className="flex-1">
                <Text variant="heading" numberOfLines={1}>
                  {shownTitle}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="foreground-muted" numberOfLines={1}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {onRemove && (
                <IconButton icon={Delete02Icon} label={t('common:remove')} onPress={onRemove} />
              )}
            </View>
            <MediaContent mediaKey={mediaKey} />
          </SafeAreaView>
        </View>
      </ThemeScope>
    </Overlay>
  )
}
