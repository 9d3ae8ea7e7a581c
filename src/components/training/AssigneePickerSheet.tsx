import type { ReactNode } from 'react'

import type { PickerProps } from '@/components/core/PickerSheet'
import { MemberPickerSheet } from '@/components/team/MemberPickerSheet'
import { hasAnyRole, STEP_HOLDER_ROLES } from '@domain/team/roles'
import type { User } from '@domain/team/types'

import { QualificationText } from './QualificationText'

interface AssigneePickerSheetProps extends PickerProps<User> {
  /** Empty while the job has no procedure yet. */
  procedureId: string
}

/** Lets a manager choose who does a job, and shows who is trained on its procedure. */
export function AssigneePickerSheet({
  procedureId,
  ...props
}: AssigneePickerSheetProps): ReactNode {
  function renderQualification(member: User): ReactNode {
    if (!procedureId || !hasAnyRole(member, STEP_HOLDER_ROLES)) return null
    return <QualificationText userId={member.id} procedureId={procedureId} />
  }

  return (
    <MemberPickerSheet roles={STEP_HOLDER_ROLES} renderDetail={renderQualification} {...props} />
  )
}
