import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { ANSWER_NAMES, listCommandCalls } from '@/lib/voice/commandGroups'
import type { VoiceControl } from '@/lib/voice/useVoiceControl'
import type { QuestionPrompt } from '@/lib/voice/voiceScope'

import { CommandButton } from './CommandButton'

const TEXT_VARIANTS = {
  display: 'display',
  title: 'heading',
  strong: 'label',
  body: 'body'
} as const

interface QuestionSheetProps {
  voice: VoiceControl
  prompt: QuestionPrompt
}

export function QuestionSheet({ voice, prompt }: QuestionSheetProps): ReactNode {
  const answers = listCommandCalls(voice.commands, ANSWER_NAMES).reverse()
  const footer = answers.map((call, index) => (
    <CommandButton
      key={call.name}
      voice={voice}
      call={call}
      variant={index === 0 ? 'primary' : 'secondary'}
      size={index === 0 ? 'large' : 'regular'}
    />
  ))
  return (
    <Sheet title={prompt.title} footer={footer} onClose={() => prompt.cancelPrompt?.()}>
      <View className="gap-1.5">
        {prompt.paragraphs
          .filter(({ text }) => text !== '')
          .map(({ text, variant = 'body', color }, index) => (
            <Text key={index} variant={TEXT_VARIANTS[variant]} color={color}>
              {text}
            </Text>
          ))}
      </View>
    </Sheet>
  )
}
