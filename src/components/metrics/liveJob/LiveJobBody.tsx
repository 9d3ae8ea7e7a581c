import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Sheet } from '@/components/core/Sheet'
import { JobAttentionList } from '@/components/jobs/detail/JobAttentionList'
import { StepRecord } from '@/components/jobs/history/record/StepsSection'
import { DIVIDER_CLASSES, Panel, PanelFootnote } from '@/components/metrics/Panel'
import { formatStartDate } from '@/lib/jobs/history/recordTime'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { getRunStep } from '@/lib/jobs/run/runSteps'
import { useLayout } from '@/lib/layout/useLayout'
import { getTimeZoneCity } from '@/lib/time/siteDate'
import { findStep } from '@domain/jobs/selectors'
import type { StepState } from '@domain/jobs/types'

import { CallCards } from './CallCards'
import { EvidencePanel } from './EvidencePanel'
import { LiveStepsPanel } from './LiveStepsPanel'
import { StatusViewer } from './StatusViewer'

interface LayoutProps {
  work: JobWork
  selectedStep: StepState | null
  onSelectStep(stepId: string | null): void
}

/** Who worked on the step, when, and with what evidence. */
function StepDetail({ work, order }: { work: JobWork; order: number }): ReactNode {
  const { t } = useTranslation('jobHistory')
  const { job } = work
  const city = getTimeZoneCity(job.siteTimeZone)
  return (
    <>
      <StepRecord job={job} step={getRunStep(work, order)} />
      <PanelFootnote text={t('record.dateAndTimeZone', { date: formatStartDate(job), city })} />
    </>
  )
}

function PhoneLayout({ work, selectedStep, onSelectStep }: LayoutProps): ReactNode {
  const { t } = useTranslation('dashboard')
  return (
    <>
      <StatusViewer work={work} className="mx-4 mb-3 h-2/5" onSelectStep={onSelectStep} />
      <ScrollView className="flex-1" contentContainerClassName="gap-3 px-4 pb-4">
        <CallCards jobId={work.job.id} />
        <JobAttentionList job={work.job} />
        <LiveStepsPanel
          record={work}
          selectedStepId={selectedStep?.stepId ?? null}
          onSelectStep={onSelectStep}
        />
        <EvidencePanel work={work} onSelectStep={onSelectStep} />
      </ScrollView>
      {selectedStep && (
        <Sheet
          title={t('job.stepTitle', { order: selectedStep.order })}
          onClose={() => onSelectStep(null)}
        >
          <Card className="p-0">
            <StepDetail work={work} order={selectedStep.order} />
          </Card>
        </Sheet>
      )}
    </>
  )
}

function TabletLayout({ work, selectedStep, onSelectStep }: LayoutProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isLandscape } = useLayout()
  const closeButton = (
    <Button
      variant="plain"
      label={t('job.allEvidence')}
      className="-my-3 -mr-4"
      onPress={() => onSelectStep(null)}
    />
  )
  return (
    <View className="flex-1 gap-3 px-4 pb-4">
      {!isLandscape && <StatusViewer work={work} className="h-[45%]" onSelectStep={onSelectStep} />}
      <View className="flex-1 flex-row gap-3">
        <View className="flex-1 gap-3">
          {isLandscape && (
            <StatusViewer work={work} className="h-[54%]" onSelectStep={onSelectStep} />
          )}
          <ScrollView className="flex-1" contentContainerClassName="grow gap-3">
            {selectedStep && (
              <Panel
                title={t('job.stepTitle', { order: selectedStep.order })}
                accessory={closeButton}
              >
                <View className={`grow ${DIVIDER_CLASSES}`}>
                  <StepDetail work={work} order={selectedStep.order} />
                </View>
              </Panel>
            )}
            <CallCards jobId={work.job.id} />
            {!selectedStep && <EvidencePanel work={work} onSelectStep={onSelectStep} />}
          </ScrollView>
        </View>
        <View className={isLandscape ? 'w-[37%]' : 'w-1/2'}>
          <ScrollView contentContainerClassName="grow gap-3">
            <JobAttentionList job={work.job} />
            <LiveStepsPanel
              record={work}
              selectedStepId={selectedStep?.stepId ?? null}
              onSelectStep={onSelectStep}
            />
          </ScrollView>
        </View>
      </View>
    </View>
  )
}

/** The viewer stays outside the scroll views, which would otherwise take its drags. */
export function LiveJobBody({ work }: { work: JobWork }): ReactNode {
  const { isTablet } = useLayout()
  const insets = useSafeAreaInsets()
  const [selectedStepId, setSelectedStepId] = useState<string | null>(null)
  const selectedStep = selectedStepId === null ? null : findStep(work.state, selectedStepId)
  const Layout = isTablet ? TabletLayout : PhoneLayout
  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <Layout work={work} selectedStep={selectedStep} onSelectStep={setSelectedStepId} />
    </View>
  )
}
