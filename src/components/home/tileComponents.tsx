import type { ParseKeys } from 'i18next'
import type { ComponentType, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { TileName } from '@/lib/home/arrangeTiles'
import { countDueJobs } from '@/lib/home/homeJobs'
import { describeOpenJobs } from '@/lib/jobs/board/boardQuery'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { useBadgeCounts } from '@/lib/navigation/useBadgeCounts'
import { formatCount, useCount } from '@/lib/query/useCount'
import { useNowMs } from '@/lib/time/useNowMs'
import { useMyAssignments } from '@/lib/training/useAssignments'
import { ACTIVE_JOB_STATUSES, type Job } from '@domain/jobs/types'
import type { Procedure } from '@domain/procedures/types'
import type { User } from '@domain/team/types'
import { getAssignmentState } from '@domain/training/assignment'

import { HomeTile } from './HomeTile'

type CountKey = Extract<ParseKeys<'home'>, `tiles.${string}`>

/** Returns undefined while `count` is undefined. */
function useCountText(key: CountKey, count: number | undefined): string | undefined {
  const { t } = useTranslation('home')
  return count === undefined ? undefined : t(key, { count, total: formatCount(count) })
}

/** Also returns undefined for a `count` of 0. */
function useBadgeLabel(key: CountKey, count: number | undefined): string | undefined {
  return useCountText(key, count || undefined)
}

function JobBoardTile(): ReactNode {
  const openCount = useCount(describeOpenJobs())
  const urgentCount = useCount(describeOpenJobs({ priority: 'urgent' }))
  const subtitle = useCountText('tiles.open', openCount)
  const badgeLabel = useBadgeLabel('tiles.urgent', urgentCount)
  return <HomeTile name="jobBoard" subtitle={subtitle} badgeLabel={badgeLabel} />
}

function MyJobsTile(): ReactNode {
  const jobs = useMyJobs().data?.flatMap(({ job, isSignOffPending }) =>
    isSignOffPending ? [] : job
  )
  const { overdueCount, dueTodayCount } = countDueJobs(jobs ?? [], useNowMs())
  const toDoText = useCountText('tiles.toDo', jobs?.length)
  const dueTodayText = useCountText('tiles.dueToday', dueTodayCount)
  const badgeLabel = useBadgeLabel('tiles.overdue', overdueCount)
  const subtitle = dueTodayCount > 0 ? dueTodayText : toDoText
  return <HomeTile name="myJobs" subtitle={subtitle} badgeLabel={badgeLabel} />
}

function ProceduresTile(): ReactNode {
  const publishedCount = useCount<Procedure>({
    collectionPath: 'procedures',
    filters: [['status', '==', 'published']]
  })
  const subtitle = useCountText('tiles.published', publishedCount)
  return <HomeTile name="procedures" subtitle={subtitle} />
}

function TrainingTile(): ReactNode {
  const nowMs = useNowMs()
  const assignments = useMyAssignments().data ?? []
  const states = assignments.map((assignment) => getAssignmentState(assignment, nowMs))
  const toDoCount = states.filter((state) => state !== 'passed').length
  const overdueCount = states.filter((state) => state === 'overdue').length
  const subtitle = useCountText('tiles.toDo', toDoCount || undefined)
  const badgeLabel = useBadgeLabel('tiles.overdue', overdueCount)
  return <HomeTile name="training" subtitle={subtitle} badgeLabel={badgeLabel} />
}

function DashboardTile(): ReactNode {
  const activeCount = useCount<Job>({
    collectionPath: 'jobs',
    filters: [['status', 'in', ACTIVE_JOB_STATUSES]]
  })
  const subtitle = useCountText('tiles.activeJobs', activeCount)
  return <HomeTile name="dashboard" subtitle={subtitle} />
}

function TeamTile(): ReactNode {
  const memberCount = useCount<User>({ collectionPath: 'users', filters: [['active', '==', true]] })
  const subtitle = useCountText('tiles.members', memberCount)
  const badgeLabel = useBadgeLabel('tiles.newMembers', useBadgeCounts().team)
  return <HomeTile name="team" subtitle={subtitle} badgeLabel={badgeLabel} />
}

/** A tile is mounted only for roles that may read its counts. */
export const TILE_COMPONENTS: Record<TileName, ComponentType<{ name: TileName }>> = {
  jobBoard: JobBoardTile,
  myJobs: MyJobsTile,
  procedures: ProceduresTile,
  training: TrainingTile,
  dashboard: DashboardTile,
  team: TeamTile,
  equipment: HomeTile,
  jobHistory: HomeTile
}
