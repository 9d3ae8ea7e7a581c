import { useEvent } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useVoiceSuspension } from '@/lib/voice/voiceSuspension'

export function VideoPlayer({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play())
  // The sound track may contain the words of a command.
  useVoiceSuspension(useEvent(player, 'playingChange', { isPlaying: player.playing }).isPlaying)
  return (
    <View className="flex-1">
      <VideoView player={player} style={{ width: '100%', height: '100%' }} />
    </View>
  )
}
