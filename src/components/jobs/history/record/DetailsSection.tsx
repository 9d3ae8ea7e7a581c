import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'
import { listJobFacts } from '@/lib/jobs/history/describeJob'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { getJobReference } from '@domain/jobs/export/jobReference'

import { RecordSection } from './RecordSection'

export function DetailsSection({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobHistory')
  const hasColumns = !useLayout().isTextLarge
  const reference = { label: t('facts.reference'), value: getJobReference(work.job) }
  return (
    <RecordSection title={t('sections.details')}>
      {listJobFacts(work, [reference]).map(({ label, value }) => (
        <View
          key={label}
          accessible
          className={mergeClasses('px-3.5 py-2.5', hasColumns && 'flex-row items-baseline gap-3')}
        >
          <Text
            variant="caption"
            color="foreground-muted"
            className={mergeClasses(hasColumns && 'w-1/4')}
          >
            {label}
          </Text>
          <Text selectable variant="secondary" className={mergeClasses(hasColumns && 'flex-1')}>
            {value}
          </Text>
        </View>
      ))}
    </RecordSection>
  )
}
