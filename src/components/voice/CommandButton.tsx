import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '@/components/core/Button'
import type { VoiceControl } from '@/lib/voice/useVoiceControl'
import { getCommandLabel } from '@domain/voice/phrases'
import type { CommandCall } from '@domain/voice/types'

interface CommandButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  voice: VoiceControl
  call: CommandCall
}

export function CommandButton({ voice, call, ...props }: CommandButtonProps): ReactNode {
  const { i18n } = useTranslation()
  return (
    <Button
      variant="secondary"
      label={getCommandLabel(call, i18n.language)}
      onPress={() => voice.pressCommand(call)}
      {...props}
    />
  )
}
