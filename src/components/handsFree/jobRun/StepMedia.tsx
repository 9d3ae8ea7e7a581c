import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { HudText } from '@/components/handsFree/hud/HudText'
import { VideoPlayer } from '@/components/media/VideoPlayer'
import { describeLoadState } from '@/lib/handsFree/describeLoadState'
import { useMediaUri } from '@/lib/media/useMediaUri'
import { isVideoKey } from '@domain/media/mediaKey'

function MediaContent({ mediaKey }: { mediaKey: string }): ReactNode {
  const { t } = useTranslation('jobRun')
  const uri = useMediaUri(mediaKey)
  if (uri.status !== 'ready') {
    return <HudText text={describeLoadState(uri).title} variant="title" className="text-center" />
  }
  if (isVideoKey(mediaKey)) return <VideoPlayer uri={uri.data} />
  return (
    <Image
      accessibilityLabel={t('stepMedia')}
      source={uri.data}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  )
}

/** Covers the scene without unmounting it, which keeps the alignment. */
export function StepMedia({ mediaKey }: { mediaKey: string }): ReactNode {
  return (
    <View className="absolute inset-0 justify-center bg-background">
      <MediaContent key={mediaKey} mediaKey={mediaKey} />
    </View>
  )
}
