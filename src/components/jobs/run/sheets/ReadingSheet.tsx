import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { Text } from '@/components/core/Text'
import { formatReadingLimits, formatReadingValue } from '@/lib/jobs/run/formatReading'
import type { JobRun } from '@/lib/jobs/run/useJobRun'

import { RunTextSheet } from './RunTextSheet'

/** The numeric keypads of iOS have no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

export function ReadingSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { reading, readingValue } = run.step
  if (!reading) return null

  const limits = formatReadingLimits(reading)
  return (
    <RunTextSheet
      run={run}
      kind="reading"
      title={t('reading.enter')}
      initialText={readingValue === null ? '' : formatReadingValue(readingValue)}
      field={{
        label: t('reading.label', { unit: reading.unit }),
        hint: limits ? t('reading.expected', { limits }) : undefined,
        multiline: false,
        autoCorrect: false,
        selectTextOnFocus: true,
        keyboardType: KEYBOARD_TYPE,
        returnKeyType: 'done',
        inputClassName: 'font-mono text-[28px]',
        trailing: (
          <Text variant="title" color="foreground-muted" className="pr-4">
            {reading.unit}
          </Text>
        )
      }}
      submitButton={{ label: t('reading.save') }}
      onSubmit={({ text }) => run.recordReading(text)}
    />
  )
}
