import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'

import type { IconSource } from '@/components/core/Icon'
import type { Tone } from '@/lib/theme/tokens'
import type { AssignmentState } from '@domain/training/assignment'

export const ASSIGNMENT_STYLES: Record<AssignmentState, { tone: Tone; icon: IconSource }> = {
  overdue: { tone: 'danger', icon: Alert02Icon },
  due: { tone: 'info', icon: Clock01Icon },
  passed: { tone: 'success', icon: Tick02Icon }
}
