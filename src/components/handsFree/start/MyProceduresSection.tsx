import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useOwnProcedures } from '@/lib/handsFree/useOwnProcedures'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { mapLoadable } from '@/lib/query/loadable'
import { formatDateTime } from '@/lib/time/formatTime'

import { type SectionProps, SectionScreen } from './SectionScreen'

export function MyProceduresSection(props: SectionProps): ReactNode {
  const { t } = useTranslation(['handsFree', 'jobs'])
  const list = mapLoadable(useOwnProcedures(), ({ summaries, loadNextPage }) => ({
    loadNextPage,
    items: summaries.map(({ id, title, stepCount, updatedAt }) => ({
      id,
      title,
      detail: [t('jobs:stepCount', { count: stepCount }), formatDateTime(updatedAt)].join(' · '),
      selectItem: () => router.push(`/procedures/${id}/editor`)
    }))
  }))
  return (
    <SectionScreen
      {...props}
      heading={t('start.myProcedures')}
      list={list}
      emptyMessage={{
        icon: DESTINATIONS.procedures.icon,
        title: t('start.noProcedures'),
        advice: t('start.noProceduresAdvice')
      }}
    />
  )
}
