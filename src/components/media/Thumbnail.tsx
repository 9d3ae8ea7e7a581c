import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon'
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { isUploadPending, useMediaUri } from '@/lib/media/useMediaUri'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { getThumbnailKey, isVideoKey } from '@domain/media/mediaKey'

interface ThumbnailContentProps {
  mediaKey: string
  isFullSize: boolean
}

function ThumbnailContent({ mediaKey, isFullSize }: ThumbnailContentProps): ReactNode {
  const { t } = useTranslation('media')
  const uri = useMediaUri(isFullSize ? mediaKey : getThumbnailKey(mediaKey))

  if (uri.status === 'loading') return <View aria-busy className="absolute inset-0" />
  if (isUploadPending(uri)) {
    return (
      <>
        <Icon icon={CloudUploadIcon} size={18} color="foreground-muted" />
        <Text
          variant="badge"
          color="foreground-muted"
          allowFontScaling={false}
          className="text-[11px]"
        >
          {t('pending')}
        </Text>
      </>
    )
  }
  if (uri.status !== 'ready') return <Icon icon={ImageNotFound01Icon} color="foreground-muted" />
  return (
    <>
      <Image
        alt=""
        accessibilityLabel=""
        source={uri.data}
        recyclingKey={mediaKey}
        style={StyleSheet.absoluteFill}
      />
      {isVideoKey(mediaKey) && (
        <View className="rounded-full bg-panel p-1.5">
          <Icon icon={PlayIcon} size={16} />
        </View>
      )}
    </>
  )
}

interface ThumbnailProps {
  /** Null shows a placeholder, as for equipment without a map. */
  mediaKey: string | null
  /** Loads the photo itself, for a frame that is larger than its thumbnail file. */
  isFullSize?: boolean
  /** Overrides the default size of 68 points. */
  className?: string
}

export function Thumbnail({ mediaKey, isFullSize = false, className }: ThumbnailProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'h-[68px] w-[68px] items-center justify-center overflow-hidden rounded-control bg-surface-muted',
        className
      )}
    >
      {mediaKey ? (
        <ThumbnailContent mediaKey={mediaKey} isFullSize={isFullSize} />
      ) : (
        <Icon icon={CubeIcon} color="foreground-muted" />
      )}
    </View>
  )
}
