import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/core/Text'
import {
  Panel,
  PanelButton,
  PanelFootnote,
  PanelLoadState,
  PanelMessage
} from '@/components/metrics/Panel'
import { usePeople } from '@/lib/metrics/usePeople'
import type { ReportPeriod } from '@domain/metrics/period'

import { PeopleTable } from './PeopleTable'

interface PeoplePanelProps {
  siteId: string | undefined
  period: ReportPeriod
}

export function PeoplePanel({ siteId, period }: PeoplePanelProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const loadable = usePeople(siteId, period)
  const { people = [], hasNextPage = false, loadNextPage } = loadable.data ?? {}
  const isEmpty = loadable.status === 'ready' && people.length === 0 && !hasNextPage

  function openHistory(userId: string): void {
    router.push({ pathname: '/history', params: { userId, siteId, ...period.range } })
  }

  const scopeText = hasNextPage && (
    <Text variant="caption" color="foreground-muted">
      {t('people.partial')}
    </Text>
  )
  return (
    <Panel title={t('people.title')} accessory={scopeText}>
      <PanelLoadState loadable={loadable} />
      {isEmpty && <PanelMessage text={t('people.empty')} />}
      {people.length > 0 && <PeopleTable people={people} onOpenPerson={openHistory} />}
      {hasNextPage && loadNextPage && <PanelButton label={t('showMore')} onPress={loadNextPage} />}
      {people.length > 0 && <PanelFootnote text={t('people.definition')} />}
    </Panel>
  )
}
