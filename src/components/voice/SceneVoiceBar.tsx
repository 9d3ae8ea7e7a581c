import type { ReactNode } from 'react'
import { View } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useVoice } from '@/lib/voice/voiceContext'

import { MicrophoneButton } from './MicrophoneButton'
import { VoicePill } from './VoicePill'

/** The voice controls in a tablet editor's scene. A phone has them outside its panes. */
export function SceneVoiceBar({ className }: { className?: string }): ReactNode {
  const { prompt } = useVoice()
  if (!useLayout().isTablet) return null
  return (
    <View
      className={mergeClasses('flex-row items-end justify-center gap-2', className)}
      style={overlayStyles.touchChildrenOnly}
    >
      <VoicePill
        screenName="editor"
        isShownWhenOff
        className={prompt?.type === 'dictation' ? 'flex-1' : 'shrink'}
      />
      <MicrophoneButton variant="overlay" />
    </View>
  )
}
