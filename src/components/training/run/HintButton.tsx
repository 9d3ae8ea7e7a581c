import Idea01Icon from '@hugeicons/core-free-icons/Idea01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Icon } from '@/components/core/Icon'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { PENALTY_POINTS } from '@domain/training/score'

interface HintButtonProps {
  isHintShown: boolean
  onPress(): void
}

export function HintButton({ isHintShown, onPress }: HintButtonProps): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'run' })
  if (isHintShown) {
    return (
      <Button disabled size="large" icon={Idea01Icon} label={t('hintShown')} onPress={onPress} />
    )
  }
  return (
    <Card
      className="min-h-14 flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-control py-2"
      onPress={onPress}
    >
      <Icon icon={Idea01Icon} size={20} />
      <Text variant="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('hint')}
      </Text>
      <Text color="foreground-muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('hintCost', { points: PENALTY_POINTS.hint })}
      </Text>
    </Card>
  )
}
