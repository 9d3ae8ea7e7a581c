import { useVideoPlayer, VideoView } from 'expo-video'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function VideoPlayer({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play())
  return (
    <View className="flex-1">
      <VideoView player={player} style={{ width: '100%', height: '100%' }} />
    </View>
  )
}
