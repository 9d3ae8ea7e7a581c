import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Notice } from '@/components/core/Notice'
import { showError } from '@/lib/feedback/toast'
import type { NotAppliedWork } from '@/lib/jobs/offline/jobsStore'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { useNotAppliedWork } from '@/lib/jobs/offline/useNotAppliedWork'
import { groupItems, type ItemGroup } from '@domain/common/groupItems'

import { NotAppliedRow } from './NotAppliedRow'

/** `items` share one job and one reason. */
function NotAppliedCard({ items }: { items: ItemGroup<NotAppliedWork> }): ReactNode {
  const { t } = useTranslation(['sync', 'errors'])
  const { notAppliedLog } = useJobsEngine()
  const [{ jobId, jobTitle, rejectionReason }] = items

  return (
    <ListGroup>
      <Notice
        tone="caution"
        title={jobTitle || t('untitled')}
        message={t(`errors:jobs.${rejectionReason}`)}
        className="rounded-none px-4 py-3"
      />
      {items.map((item) => (
        <NotAppliedRow key={item.event.id} item={item} />
      ))}
      <View className="flex-row gap-2 px-4 py-3">
        <Button
          variant="secondary"
          label={t('notApplied.openJob')}
          onPress={() => router.push(`/history/${jobId}`)}
          className="flex-1"
        />
        <Button
          variant="secondary"
          label={t('notApplied.clear')}
          onPress={() => notAppliedLog.clearItems(items).catch(showError)}
          className="flex-1"
        />
      </View>
    </ListGroup>
  )
}

export function NotAppliedSection(): ReactNode {
  const { t } = useTranslation('sync')
  const groups = groupItems(useNotAppliedWork(), (item) => `${item.jobId}/${item.rejectionReason}`)
  if (groups.length === 0) return null

  return (
    <LabeledGroup label={t('notApplied.title')} hint={t('notApplied.hint')}>
      <View className="gap-3">
        {groups.map((items) => (
          <NotAppliedCard key={items[0].event.id} items={items} />
        ))}
      </View>
    </LabeledGroup>
  )
}
