import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import AlertDiamondIcon from '@hugeicons/core-free-icons/AlertDiamondIcon'
import Call02Icon from '@hugeicons/core-free-icons/Call02Icon'
import Mic02Icon from '@hugeicons/core-free-icons/Mic02Icon'

import type { QuestionPrompt, VoicePrompt } from '@/lib/voice/voiceScope'

import type { HudTextContent } from './hudContent'

function getIllustration({
  isDanger,
  commands
}: QuestionPrompt): Pick<HudTextContent, 'icon' | 'tone'> {
  if (isDanger) return { icon: AlertDiamondIcon, tone: 'danger' }
  if (commands.rejoinCall) return { icon: Call02Icon }
  const canConfirm = commands.confirm && !commands.confirm.disabledReason
  return canConfirm ? { icon: Mic02Icon } : { icon: Alert02Icon, tone: 'caution' }
}

/** A dictation leaves the scene visible, if the screen has one. */
export function createPromptContent(
  prompt: VoicePrompt,
  dictatedText: string,
  hasScene: boolean
): HudTextContent {
  const header = { key: `${prompt.type}/${prompt.title}`, heading: prompt.title }
  if (prompt.type === 'question') {
    return { ...header, ...getIllustration(prompt), type: 'page', paragraphs: prompt.paragraphs }
  }
  return {
    ...header,
    type: hasScene ? 'card' : 'page',
    icon: Mic02Icon,
    tone: 'info',
    isLive: true,
    paragraphs: [
      dictatedText
        ? { text: dictatedText, variant: 'strong' }
        : { text: prompt.hint, variant: hasScene ? 'body' : 'title' }
    ]
  }
}
