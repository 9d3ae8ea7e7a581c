import Analytics01Icon from '@hugeicons/core-free-icons/Analytics01Icon'
import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon'
import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon'
import Factory01Icon from '@hugeicons/core-free-icons/Factory01Icon'
import Home01Icon from '@hugeicons/core-free-icons/Home01Icon'
import InboxIcon from '@hugeicons/core-free-icons/InboxIcon'
import Mortarboard01Icon from '@hugeicons/core-free-icons/Mortarboard01Icon'
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon'
import TaskDaily01Icon from '@hugeicons/core-free-icons/TaskDaily01Icon'
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon'
import WorkHistoryIcon from '@hugeicons/core-free-icons/WorkHistoryIcon'
import type { IconSvgElement } from '@hugeicons/react-native'

import { hasAnyRole, JOB_READER_ROLES, STEP_HOLDER_ROLES } from '@domain/team/roles'
import { type Role, ROLES, type User } from '@domain/team/types'

/** In sidebar order. */
const DESTINATION_NAMES = [
  'home',
  'jobBoard',
  'myJobs',
  'inbox',
  'jobHistory',
  'procedures',
  'equipment',
  'training',
  'dashboard',
  'team',
  'settings'
] as const

export type DestinationName = (typeof DESTINATION_NAMES)[number]

interface Destination {
  path: string
  icon: IconSvgElement
  roles: readonly Role[]
}

export const DESTINATIONS: Record<DestinationName, Destination> = {
  home: { path: '/', icon: Home01Icon, roles: ROLES },
  jobBoard: { path: '/board', icon: TaskDaily01Icon, roles: ['operator', 'manager'] },
  myJobs: { path: '/my-jobs', icon: Briefcase01Icon, roles: STEP_HOLDER_ROLES },
  inbox: { path: '/inbox', icon: InboxIcon, roles: STEP_HOLDER_ROLES },
  jobHistory: { path: '/history', icon: WorkHistoryIcon, roles: JOB_READER_ROLES },
  procedures: { path: '/procedures', icon: BookOpen01Icon, roles: ROLES },
  equipment: { path: '/equipment', icon: Factory01Icon, roles: ['admin', 'expert', 'manager'] },
  training: { path: '/training', icon: Mortarboard01Icon, roles: ROLES },
  dashboard: { path: '/dashboard', icon: Analytics01Icon, roles: ['manager'] },
  team: { path: '/team', icon: UserGroupIcon, roles: ['admin'] },
  settings: { path: '/settings', icon: Settings01Icon, roles: ROLES }
}

export function listDestinationNames(user: User): DestinationName[] {
  return DESTINATION_NAMES.filter((name) => hasAnyRole(user, DESTINATIONS[name].roles))
}
