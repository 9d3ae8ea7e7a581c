import { millisecondsInMinute } from 'date-fns/constants'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { OnlineButton } from '@/components/core/OnlineButton'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { GrowingTextBox } from '@/components/messages/GrowingTextBox'
import { getRangeParams } from '@/lib/handoffs/getRangeParams'
import { useOfferForm } from '@/lib/handoffs/useOfferForm'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import { HANDOFF_TIMEOUT_MS } from '@domain/handoffs/offers'
import {
  listOfferableSteps,
  type OfferContext,
  type RangeSelection
} from '@domain/handoffs/rangeSelection'

import { StepRangeField } from './StepRangeField'
import { TeammateField } from './TeammateField'

interface OfferFormSheetProps {
  context: OfferContext
  initialSelection: RangeSelection
  onClose(): void
}

export function OfferFormSheet({
  context,
  initialSelection,
  onClose
}: OfferFormSheetProps): ReactNode {
  const { t } = useTranslation('handoffs')
  const form = useOfferForm(context, initialSelection, onClose)

  const footer = (
    <>
      {form.errorMessage !== null && <Notice tone="danger" title={form.errorMessage} />}
      <OnlineButton
        label={t('form.submit', getRangeParams(form.selection))}
        isLoading={form.isSubmitting}
        onPress={form.submitOffer}
      />
      <Text
        variant="caption"
        color="foreground-muted"
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {t('form.terms', { minutes: HANDOFF_TIMEOUT_MS / millisecondsInMinute })}
      </Text>
    </>
  )

  return (
    <Sheet
      title={t('form.title')}
      footer={footer}
      hasUnsavedChanges={form.note.trim() !== ''}
      onClose={form.closeForm}
    >
      <StepRangeField
        steps={listOfferableSteps(context)}
        selection={form.selection}
        onChooseStep={form.chooseStep}
      />
      <TeammateField
        assigneeIds={context.state.assigneeIds}
        teammate={form.teammate}
        onChange={form.setTeammate}
      />
      <GrowingTextBox
        label={t('form.note')}
        value={form.note}
        isInvalid={form.note.length > NOTE_MAX_LENGTH}
        onChangeText={form.setNote}
      />
    </Sheet>
  )
}
