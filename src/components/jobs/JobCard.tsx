import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Card, SELECTED_CARD_CLASSES } from '@/components/core/Card'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { Job } from '@domain/jobs/types'

import { JobDueText } from './JobDueText'
import { JobHeading } from './JobHeading'
import { JobPriorityBadge } from './JobPriorityBadge'
import { JobSizeText } from './JobSizeText'

interface JobCardProps {
  job: Job
  /** Defaults to the priority. */
  badge?: ReactNode
  /** Defaults to the due date and the step count. */
  details?: ReactNode
  /** Gives taps on `details` to a control in them, instead of to the card. */
  areDetailsInteractive?: boolean
  /** A button beside `details`. */
  action?: ReactNode
  /** Marks the job whose detail is shown beside the list. */
  isSelected?: boolean
  /** Full-width content without controls, between the heading and `details`. */
  children?: ReactNode
  onPress(): void
}

export function JobCard({
  job,
  badge = <JobPriorityBadge priority={job.priority} />,
  details,
  areDetailsInteractive = false,
  action,
  isSelected = false,
  children,
  onPress
}: JobCardProps): ReactNode {
  const { t } = useTranslation('jobs')
  const { procedureTitle: title, equipmentName: equipment, tagCode } = job
  return (
    <Card
      role="group"
      className={mergeClasses(
        'flex-row flex-wrap items-center justify-end gap-3 overflow-hidden p-3.5',
        isSelected && SELECTED_CARD_CLASSES
      )}
    >
      {/* Lies behind the content, so that `action` is not a button inside a button. */}
      <Pressable
        role="button"
        aria-label={t('cardLabel', { title, equipment, tagCode })}
        onPress={() => onPress()}
        className="absolute inset-0 active:bg-surface-muted"
      />
      <View className="pointer-events-none w-full gap-3">
        <JobHeading job={job} badge={badge} />
        {children}
      </View>
      <View
        className={mergeClasses(
          'min-w-40 flex-[100] gap-1',
          !areDetailsInteractive && 'pointer-events-none'
        )}
      >
        {details ?? (
          <>
            <JobDueText job={job} />
            <JobSizeText job={job} />
          </>
        )}
      </View>
      {action}
    </Card>
  )
}
