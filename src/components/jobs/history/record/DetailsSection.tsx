import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'
import { listJobFacts } from '@/lib/jobs/history/describeJob'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { getJobReference } from '@domain/jobs/export/jobReference'

import { RecordSection } from './RecordSection'

export function DetailsSection({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobHistory')
  const reference = { label: t('facts.reference'), value: getJobReference(work.job) }
  return (
    <RecordSection title={t('sections.details')}>
      {listJobFacts(work, [reference]).map(({ label, value }) => (
        <View key={label} accessible className="flex-row items-baseline gap-3 px-3.5 py-2.5">
          <Text variant="caption" color="foreground-muted" className="w-1/4">
            {label}
          </Text>
          <Text selectable variant="secondary" className="flex-1">
            {value}
          </Text>
        </View>
      ))}
    </RecordSection>
  )
}
