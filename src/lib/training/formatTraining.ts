import { isSameYear } from 'date-fns/isSameYear'
import { parseISO } from 'date-fns/parseISO'

import { i18n } from '@/lib/i18n/i18n'
import { formatTimestamp } from '@/lib/time/formatTime'
import { getSiteDate } from '@/lib/time/siteDate'
import { getAssignmentState } from '@domain/training/assignment'
import type { TrainingAssignment } from '@domain/training/types'

/** The day on which `assignment` was passed, or else is due, at its site. */
export function formatAssignmentDate(assignment: TrainingAssignment, nowMs: number): string {
  const { passedAt, dueDate, siteTimeZone } = assignment
  const day = parseISO(passedAt === null ? dueDate : getSiteDate(passedAt, siteTimeZone))
  return formatTimestamp(day.getTime(), isSameYear(day, nowMs) ? 'd MMM' : 'd MMM yyyy')
}

/** For example "Due tomorrow" or "Passed 3 Jan". */
export function formatAssignmentStatus(assignment: TrainingAssignment, nowMs: number): string {
  const { dueDate, siteTimeZone } = assignment
  const state = getAssignmentState(assignment, nowMs)
  if (state === 'due') {
    if (dueDate === getSiteDate(nowMs, siteTimeZone)) return i18n.t('training:status.dueToday')
    if (dueDate === getSiteDate(nowMs, siteTimeZone, 1))
      return i18n.t('training:status.dueTomorrow')
  }
  return i18n.t(`training:status.${state}`, { date: formatAssignmentDate(assignment, nowMs) })
}
