import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { HudMessageScreen } from '@/components/handsFree/HudMessageScreen'
import { HudJobSummary } from '@/components/handsFree/jobRun/HudJobSummary'
import { JobHeading } from '@/components/jobs/JobHeading'
import { NotAppliedNotice } from '@/components/jobs/run/NotAppliedNotice'
import { UnsentDraftList } from '@/components/jobs/UnsentDraftList'
import { UploadNotice } from '@/components/media/UploadNotice'
import { useIsHandsFree } from '@/lib/handsFree/handsFreeMode'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { SignOffFooter } from './SignOffFooter'
import { SummaryFigures } from './SummaryFigures'
import { SummaryStepList } from './SummaryStepList'

export function JobSummaryScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { isTablet } = useLayout()
  const loadable = useJobWork(jobId)
  const isHandsFree = useIsHandsFree()
  if (loadable.status !== 'ready') {
    if (isHandsFree) return <HudMessageScreen heading={t('summary.title')} loadable={loadable} />
    return (
      <Screen title={t('summary.title')}>
        <LoadableView loadable={loadable} skeletonLayout="detail" />
      </Screen>
    )
  }

  const work = loadable.data
  if (isHandsFree) return <HudJobSummary work={work} />

  const { job } = work
  const sideClassName = mergeClasses('gap-3', isTablet && 'ml-auto w-[44%]')
  return (
    <Screen
      title={t('summary.title')}
      subtitle={t('summary.subtitle', { title: job.procedureTitle, version: job.procedureVersion })}
      footer={
        <View className={sideClassName}>
          <SignOffFooter work={work} />
        </View>
      }
    >
      <View className={isTablet ? 'flex-row-reverse gap-4' : 'gap-3'}>
        <View className={sideClassName}>
          {isTablet && (
            <Card>
              <JobHeading job={job} />
            </Card>
          )}
          <SummaryFigures state={work.state} />
          <NotAppliedNotice job={job} />
          <UploadNotice ownerId={jobId} />
          <UnsentDraftList state={work.state} />
        </View>
        <View className={isTablet ? 'flex-1' : undefined}>
          <SummaryStepList work={work} />
        </View>
      </View>
    </Screen>
  )
}
