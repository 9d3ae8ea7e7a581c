import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/core/FormTextField'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { Text } from '@/components/core/Text'
import type { JobFormValues } from '@/lib/jobs/jobForm'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import { JOB_PRIORITIES } from '@domain/jobs/types'

import { DueFields } from './DueFields'

interface JobDetailsFieldsProps {
  control: Control<JobFormValues>
  /** Undefined until a procedure, and with it a site, is chosen. */
  timeZone: string | undefined
}

export function JobDetailsFields({ control, timeZone }: JobDetailsFieldsProps): ReactNode {
  const { t } = useTranslation(['jobBoard', 'jobs'])
  const { value: priority, onChange } = useController({ control, name: 'priority' }).field
  return (
    <>
      <LabeledGroup label={t('form.priority')}>
        <SegmentedControl
          label={t('form.priority')}
          options={JOB_PRIORITIES.map((value) => ({ value, label: t(`jobs:priority.${value}`) }))}
          value={priority}
          onChange={onChange}
        />
      </LabeledGroup>
      {timeZone ? (
        <DueFields control={control} timeZone={timeZone} />
      ) : (
        <LabeledGroup label={t('form.date')}>
          <Text
            variant="secondary"
            color="foreground-muted"
            className="rounded-control border border-border bg-surface-muted p-3.5"
          >
            {t('form.dueNeedsProcedure')}
          </Text>
        </LabeledGroup>
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('form.note')}
        characterLimit={NOTE_MAX_LENGTH}
      />
    </>
  )
}
