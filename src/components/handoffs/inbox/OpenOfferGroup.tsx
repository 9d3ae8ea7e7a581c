import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListRow } from '@/components/core/ListRow'
import { OfferCard } from '@/components/handoffs/OfferCard'
import { Thumbnail } from '@/components/media/Thumbnail'
import { openAcceptedJob } from '@/lib/handoffs/openAcceptedJob'
import { useLayout } from '@/lib/layout/useLayout'
import type { Handoff } from '@domain/handoffs/types'

import type { InboxSelection } from './InboxRow'
import { OfferRow } from './OfferRow'

interface OpenOfferGroupProps {
  label: string
  offers: Handoff[]
  selection: InboxSelection
}

/** A phone shows each offer in full. A tablet lists them, and shows the selected one in its thread. */
export function OpenOfferGroup({ label, offers, selection }: OpenOfferGroupProps): ReactNode {
  const { t } = useTranslation('messages')
  const { isTablet } = useLayout()
  const shownOffers = isTablet ? offers.filter(({ status }) => status === 'offered') : offers
  if (shownOffers.length === 0) return null

  function renderOffer(offer: Handoff): ReactNode {
    if (isTablet) return <OfferRow key={offer.id} offer={offer} selection={selection} />

    const { equipmentName, tagCode, siteName } = offer
    const header = (
      <ListRow
        title={offer.procedureTitle}
        subtitle={t('subtitle', { equipmentName, tagCode, siteName })}
        leading={<Thumbnail mediaKey={offer.coverMediaKey} className="h-10 w-10" />}
        className="gap-2.5 py-3"
        onPress={() => selection.openDetail(offer.jobId)}
      />
    )
    return <OfferCard key={offer.id} offer={offer} header={header} onAccepted={openAcceptedJob} />
  }

  return (
    <LabeledGroup label={label}>
      <View className="gap-3">{shownOffers.map(renderOffer)}</View>
    </LabeledGroup>
  )
}
