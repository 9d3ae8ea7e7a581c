import type { ReactNode } from 'react'
import { View } from 'react-native'

import { CallLogSection } from '@/components/calls/CallLogSection'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useHasColumns } from '@/lib/layout/useHasColumns'

import { DetailsSection } from './DetailsSection'
import { LogSections } from './LogSections'
import { OverviewSection } from './OverviewSection'
import { StepsSection } from './StepsSection'

/** The steps get a column of their own when the record fills a tablet's screen. */
export function RecordSections({ work }: { work: JobWork }): ReactNode {
  const hasColumns = useHasColumns()

  return (
    <View className="flex-row gap-4">
      <View className="flex-1 gap-4">
        <OverviewSection work={work} />
        {!hasColumns && <StepsSection work={work} />}
        <LogSections record={work} />
        <CallLogSection job={work.job} />
        <DetailsSection work={work} />
      </View>
      {hasColumns && (
        <View className="flex-1">
          <StepsSection work={work} />
        </View>
      )}
    </View>
  )
}
