import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { PagedList } from '@/components/core/PagedList'
import { Text } from '@/components/core/Text'
import { AssignmentBadges } from '@/components/training/AssignmentBadges'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { getAssignmentState } from '@domain/training/assignment'
import type { TrainingAssignment } from '@domain/training/types'

import { TrainingCard } from './TrainingCard'

interface AssignedListProps {
  /** As ordered by `sortAssignments` at `nowMs`. */
  assignments: Loadable<TrainingAssignment[]>
  nowMs: number
  selectedId: string | undefined
  onOpen(procedureId: string): void
  onShowPractice(): void
}

export function AssignedList({
  assignments,
  nowMs,
  selectedId,
  onOpen,
  onShowPractice
}: AssignedListProps): ReactNode {
  const { t } = useTranslation('training')
  const list = mapLoadable(assignments, (sortedAssignments) => {
    const items = sortedAssignments
      .map((assignment) => ({ ...assignment, state: getAssignmentState(assignment, nowMs) }))
      .map((item, index, all) => ({ ...item, hasHeading: item.state !== all[index - 1]?.state }))
    return { items, hasNextPage: false, loadNextPage: () => undefined }
  })

  return (
    <PagedList
      list={list}
      extraData={selectedId}
      emptyState={
        <EmptyState
          icon={DESTINATIONS.training.icon}
          title={t('list.noAssignments.title')}
          message={t('list.noAssignments.message')}
          action={{ label: t('list.noAssignments.action'), onPress: onShowPractice }}
        />
      }
      renderItem={(item) => (
        <View className="gap-1.5">
          {item.hasHeading && (
            <Text role="heading" variant="captionStrong" color="foreground-muted" className="pt-1">
              {t(`state.${item.state}`)}
            </Text>
          )}
          <TrainingCard
            item={item}
            badges={<AssignmentBadges assignment={item} />}
            isSelected={item.procedureId === selectedId}
            onPress={() => onOpen(item.procedureId)}
          />
        </View>
      )}
    />
  )
}
