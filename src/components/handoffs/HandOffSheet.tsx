import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { OfflineBanner } from '@/components/core/OfflineBanner'
import { Sheet } from '@/components/core/Sheet'
import { UnsentDraftCard } from '@/components/jobs/UnsentDraftCard'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useOpenJobOffers } from '@/lib/handoffs/useOffers'
import { useInputDraft } from '@/lib/jobs/offline/useInputDraft'
import { hasContent } from '@/lib/sync/inputDraft'
import { useServerNowMs } from '@/lib/time/useServerNowMs'
import { findUserOffer } from '@domain/handoffs/offers'
import { createDefaultSelection } from '@domain/handoffs/rangeSelection'
import type { JobState } from '@domain/jobs/types'

import { OfferCard } from './OfferCard'
import { OfferFormSheet } from './OfferFormSheet'

const EXPIRY_CHECK_INTERVAL_MS = 10_000

interface HandOffSheetProps {
  state: JobState
  onOpenThread(): void
  onClose(): void
}

/** Shows the user's open offers on the job if there are any, and otherwise the form for a new one. */
export function HandOffSheet({ state, onOpenThread, onClose }: HandOffSheetProps): ReactNode {
  const { t } = useTranslation(['handoffs', 'messages'])
  const { id: fromId } = useCurrentUser()
  const context = { state, fromId, nowMs: useServerNowMs(EXPIRY_CHECK_INTERVAL_MS) }
  const offers = useOpenJobOffers(state.jobId)
  const defaultSelection = createDefaultSelection(context)
  const { draft } = useInputDraft({ jobId: state.jobId, kind: 'handOff', stepId: null })
  const [formSelection, setFormSelection] = useState(
    findUserOffer(state, fromId) && !hasContent(draft) ? null : defaultSelection
  )

  if (formSelection)
    return <OfferFormSheet context={context} initialSelection={formSelection} onClose={onClose} />

  const hasNoOffers = offers.data?.length === 0
  const footer = defaultSelection && (
    <Button
      size="large"
      variant={hasNoOffers ? 'primary' : 'secondary'}
      label={t('form.offerMore')}
      onPress={() => setFormSelection(defaultSelection)}
    />
  )
  return (
    <Sheet title={t('form.title')} footer={footer} onClose={onClose}>
      <OfflineBanner message={t('messages:offline')} />
      {hasContent(draft) && <UnsentDraftCard draft={draft} onOpenThread={onOpenThread} />}
      <LoadableView loadable={offers} skeletonRowCount={2}>
        {(items) =>
          items.map((offer) => <OfferCard key={offer.id} offer={offer} onAccepted={onClose} />)
        }
      </LoadableView>
      {hasNoOffers && (
        <EmptyState
          icon={UserSwitchIcon}
          title={t('form.noOffer.title')}
          message={t(defaultSelection ? 'form.noOffer.message' : 'form.noOffer.noSteps')}
        />
      )}
    </Sheet>
  )
}
