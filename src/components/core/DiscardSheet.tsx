import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from './ConfirmSheet'

interface DiscardSheetProps {
  onDiscard(): void
  onClose(): void
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirm={{ label: t('discard.confirm'), variant: 'danger', onPress: onDiscard }}
      cancelLabel={t('discard.cancel')}
      onClose={onClose}
    />
  )
}
