import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import RulerIcon from '@hugeicons/core-free-icons/RulerIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Icon } from '@/components/core/Icon'
import { IconButton } from '@/components/core/IconButton'
import { Text } from '@/components/core/Text'
import { TextField } from '@/components/core/TextField'
import type { StepSectionProps } from '@/components/procedures/editor/editorProps'
import { useStepField, useStepProblemCodes } from '@/lib/procedures/editor/useStepField'
import { READING_UNIT_MAX_LENGTH } from '@domain/procedures/limits'

/** The iOS number pads have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

interface ReadingFieldsProps extends StepSectionProps {
  onRemove(): void
}

export function ReadingFields({
  session: { store },
  step,
  onRemove
}: ReadingFieldsProps): ReactNode {
  const { t } = useTranslation('editor')
  const unitField = useStepField(store, step.id, 'unit')
  const minField = useStepField(store, step.id, 'min')
  const maxField = useStepField(store, step.id, 'max')
  const isUnitMissing = useStepProblemCodes(store, step.id).includes(
    'procedures.step_reading_unit_invalid'
  )
  const areLimitsReversed = (step.reading?.min ?? -Infinity) > (step.reading?.max ?? Infinity)
  const limitProps = {
    placeholder: t('reading.noLimit'),
    keyboardType: SIGNED_NUMBER_KEYBOARD,
    className: 'flex-1'
  } as const

  return (
    <Card className="gap-3 p-3 pt-0">
      <View className="-mb-3 -mr-3 flex-row items-center gap-2">
        <Icon icon={RulerIcon} size={20} />
        <Text variant="heading" className="flex-1">
          {t('reading.label')}
        </Text>
        <IconButton icon={Cancel01Icon} label={t('reading.remove')} onPress={onRemove} />
      </View>
      <TextField
        {...unitField}
        label={t('reading.unit')}
        placeholder={t('reading.unitPlaceholder')}
        characterLimit={READING_UNIT_MAX_LENGTH}
        error={isUnitMissing ? t('reading.unitMissing') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View className="flex-row gap-3">
        <TextField {...minField} {...limitProps} label={t('reading.min')} />
        <TextField
          {...maxField}
          {...limitProps}
          label={t('reading.max')}
          error={areLimitsReversed ? t('reading.limitsReversed') : maxField.error}
        />
      </View>
      <Text variant="caption" color="foreground-muted">
        {t(step.warning === 'danger' ? 'reading.dangerHint' : 'reading.hint')}
      </Text>
    </Card>
  )
}
