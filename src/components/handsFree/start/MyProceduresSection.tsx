import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useDraftsState, useLocalDrafts } from '@/lib/procedures/drafts/useDrafts'
import { formatRelativeTime } from '@/lib/time/formatTime'
import { useNowMs } from '@/lib/time/useNowMs'

import { type SectionProps, SectionScreen } from './SectionScreen'

/** The drafts on this device, which include the author's recent ones from other devices. */
export function MyProceduresSection(props: SectionProps): ReactNode {
  const { t } = useTranslation(['handsFree', 'jobs'])
  const nowMs = useNowMs()
  const isLoaded = useDraftsState((state) => state.isLoaded)
  const items = useLocalDrafts().map(({ procedureId, draft, updatedAt }) => ({
    id: procedureId,
    title: draft.title,
    detail: [
      t('jobs:stepCount', { count: draft.steps.length }),
      formatRelativeTime(updatedAt, nowMs)
    ].join(' · '),
    select: () => router.push(`/procedures/${procedureId}/editor`)
  }))
  return (
    <SectionScreen
      {...props}
      heading={t('start.myProcedures')}
      list={isLoaded ? { status: 'ready', data: { items } } : { status: 'loading' }}
      emptyMessage={{
        icon: DESTINATIONS.procedures.icon,
        title: t('start.noProcedures'),
        advice: t('start.noProceduresAdvice')
      }}
    />
  )
}
