import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { IconButton } from '@/components/core/IconButton'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { OfferCard } from '@/components/handoffs/OfferCard'
import { openAcceptedJob } from '@/lib/handoffs/openAcceptedJob'
import { useOpenJobOffers } from '@/lib/handoffs/useOffers'
import { useStableOffers } from '@/lib/handoffs/useStableOffers'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'

import { MessageComposer } from './MessageComposer'
import { ThreadList } from './ThreadList'

/** Hidden while the keyboard is open, which would leave no space for the messages. */
function PinnedOffers({ jobId }: { jobId: string }): ReactNode {
  const offers = useStableOffers(useOpenJobOffers(jobId).data ?? [])
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible)
  if (offers.length === 0 || isKeyboardVisible) return null

  return (
    <ScrollView
      className="max-h-[75%] shrink-0 grow-0 border-b border-border"
      contentContainerClassName="gap-3 px-4 pb-3"
    >
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} onAccepted={openAcceptedJob} />
      ))}
    </ScrollView>
  )
}

/** The caller must remount for a different `jobId`. */
export function ThreadScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('messages')
  const work = useJobWork(jobId)
  if (work.status !== 'ready') {
    return (
      <Screen title={t('title')} offlineMessage={t('offline')}>
        <LoadableView loadable={work} skeletonLayout="thread" />
      </Screen>
    )
  }

  const { job } = work.data
  const { equipmentName, tagCode, siteName } = job
  return (
    <Screen
      isScrollable={false}
      title={job.procedureTitle}
      subtitle={t('subtitle', { equipmentName, tagCode, siteName })}
      offlineMessage={t('offline')}
      actions={
        <IconButton
          icon={InformationCircleIcon}
          label={t('openJob')}
          onPress={() => router.navigate(`/jobs/${jobId}`)}
        />
      }
      footer={<MessageComposer job={job} />}
    >
      <PinnedOffers jobId={jobId} />
      <ThreadList record={work.data} />
    </Screen>
  )
}
