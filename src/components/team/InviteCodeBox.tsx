import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon'
import { setStringAsync } from 'expo-clipboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { showError, showToast } from '@/lib/feedback/toast'
import { formatInviteCode } from '@domain/team/inviteCode'

export function InviteCodeBox({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'code' })
  const formattedCode = formatInviteCode(code)

  function copyCode(): void {
    setStringAsync(formattedCode).then(() => showToast({ message: t('copied') }), showError)
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-control border border-border bg-surface-muted py-0.5 pl-4">
      <Text
        selectable
        variant="mono"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="py-2 text-[21px] leading-[28px] tracking-[1px]"
      >
        {formattedCode}
      </Text>
      <Button variant="plain" icon={Copy01Icon} label={t('copy')} onPress={copyCode} />
    </View>
  )
}
