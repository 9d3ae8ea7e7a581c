import Joi from 'joi'

import { type MemberChoice, memberChoiceSchema } from '@/lib/team/memberChoice'
import { splitSiteTime } from '@/lib/time/siteDate'
import { idSchema } from '@domain/common/schemas'
import { JOB_DETAILS_SCHEMAS } from '@domain/jobs/callables'
import type { Job, JobDetails, JobPriority } from '@domain/jobs/types'

import { parseClockTime } from './parseClockTime'

export interface JobFormValues {
  /** Empty until one is chosen. */
  procedureId: string
  priority: JobPriority
  /** The date at the site, as `YYYY-MM-DD`. */
  dueDate: string | null
  /** As typed; `jobFormSchema` converts it to `HH:mm`. Ignored without `dueDate`. */
  dueTime: string
  note: string
  assignee: MemberChoice | null
}

export const EMPTY_JOB_FORM: JobFormValues = {
  procedureId: '',
  priority: 'normal',
  dueDate: null,
  dueTime: '17:00',
  note: '',
  assignee: null
}

const clockTimeSchema = Joi.string().custom(
  (text: string, helpers) => parseClockTime(text) ?? helpers.error('any.invalid')
)

export const jobFormSchema = Joi.object<JobFormValues>({
  procedureId: idSchema,
  priority: JOB_DETAILS_SCHEMAS.priority,
  dueDate: Joi.string().allow(null),
  dueTime: Joi.when('dueDate', { is: null, otherwise: clockTimeSchema }),
  note: JOB_DETAILS_SCHEMAS.note,
  assignee: memberChoiceSchema.allow(null)
})

export function createJobFormValues(job: JobDetails & Pick<Job, 'procedureId'>): JobFormValues {
  const { procedureId, priority, dueSiteTime, note } = job
  const values = { ...EMPTY_JOB_FORM, procedureId, priority, note }
  if (dueSiteTime === null) return values
  const { date, clockTime } = splitSiteTime(dueSiteTime)
  return { ...values, dueDate: date, dueTime: clockTime }
}

export function createJobDetails({ priority, dueDate, dueTime, note }: JobFormValues): JobDetails {
  return { priority, note, dueSiteTime: dueDate === null ? null : `${dueDate}T${dueTime}` }
}
