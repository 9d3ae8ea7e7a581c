import PlayIcon from '@hugeicons/core-free-icons/PlayIcon'
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { DetailColumn, DetailColumns } from '@/components/core/DetailColumns'
import { Figure } from '@/components/core/Figure'
import { Notice } from '@/components/core/Notice'
import { Screen } from '@/components/core/Screen'
import { KeyframePhoto } from '@/components/spatial/KeyframePhoto'
import { AssignmentSummary } from '@/components/training/AssignmentSummary'
import { ContentFallbackScreen } from '@/components/training/ContentFallbackScreen'
import { RecentRuns } from '@/components/training/RecentRuns'
import { TrainingDownloadStatus } from '@/components/training/TrainingDownloadStatus'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { useLayout } from '@/lib/layout/useLayout'
import { useMappedTrainingContent } from '@/lib/training/useTrainingContent'
import { useBestScore } from '@/lib/training/useTrainingRuns'
import { getCoverKeyframe } from '@domain/spatial/mapFile'

import { ScoringRules } from './ScoringRules'

/** Above the centre, because the floor fills the bottom of a photo taken standing. */
const COVER_FOCUS = { x: 0.5, y: 0.42 }

function BestScoreFigure({ procedureId }: { procedureId: string }): ReactNode {
  const { t } = useTranslation('training')
  const bestScore = useBestScore(procedureId)
  return <Figure value={bestScore?.toString() ?? t('noScore')} label={t('bestScore')} />
}

function DetailFooter({ procedureId }: { procedureId: string }): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'detail' })
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        size="large"
        icon={ViewIcon}
        label={t('viewSteps')}
        className="grow basis-36"
        onPress={() => router.navigate(`/training/${procedureId}/steps`)}
      />
      <Button
        size="large"
        icon={PlayIcon}
        label={t('start')}
        className="grow basis-32"
        onPress={() => router.navigate(`/training/${procedureId}/run`)}
      />
    </View>
  )
}

export function TrainingDetailScreen({ procedureId }: { procedureId: string }): ReactNode {
  const { t } = useTranslation('training')
  const { isTablet } = useLayout()
  const { id: userId } = useCurrentUser()
  const content = useMappedTrainingContent(procedureId)
  const equipment = useEquipment(content.data?.version.equipmentId).data
  if (!content.data) return <ContentFallbackScreen content={content} skeletonLayout="photoDetail" />

  const { version, assignment, map, isArchived } = content.data
  const stepCountFigure = <Figure value={String(version.steps.length)} label={t('stepsLabel')} />
  return (
    <Screen
      title={version.title}
      subtitle={equipment && `${equipment.name} ${equipment.tagCode}`}
      offlineMessage={t('offlineMessage')}
      footer={<DetailFooter procedureId={procedureId} />}
    >
      {isArchived && (
        <Notice
          tone="caution"
          title={t('detail.archivedTitle')}
          message={t('detail.archivedMessage')}
        />
      )}
      <DetailColumns>
        <DetailColumn>
          <KeyframePhoto
            keyframe={getCoverKeyframe(map)}
            focus={COVER_FOCUS}
            className={isTablet ? 'h-72 rounded-card' : 'h-48 rounded-card'}
          />
          {assignment ? (
            <AssignmentSummary assignment={assignment}>{stepCountFigure}</AssignmentSummary>
          ) : (
            <Card className="flex-row flex-wrap gap-3 py-3">
              <BestScoreFigure procedureId={procedureId} />
              {stepCountFigure}
            </Card>
          )}
          <TrainingDownloadStatus version={version} />
        </DetailColumn>
        <DetailColumn>
          <ScoringRules />
          <RecentRuns userId={userId} procedureId={procedureId} />
        </DetailColumn>
      </DetailColumns>
    </Screen>
  )
}
