import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconText } from '@/components/core/IconText'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import type { JobSubject } from '@/lib/jobs/useJobSubject'

interface JobHeadingProps {
  job: Omit<JobSubject, 'siteTimeZone'>
  badge?: ReactNode
}

/** What a job is and where: the equipment's photo, the procedure, the equipment and the site. */
export function JobHeading({ job, badge }: JobHeadingProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Thumbnail mediaKey={job.coverMediaKey} />
      <View className="flex-1 gap-0.5">
        {/* The badge moves above a title that needs the whole line. With `grow`, Yoga never wraps. */}
        <View className="min-h-6 flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="shrink">
            {job.procedureTitle}
          </Text>
          {badge}
        </View>
        <Text variant="caption">
          {job.equipmentName}{' '}
          <Text variant="mono" color="foreground-muted">
            {job.tagCode}
          </Text>
        </Text>
        <IconText icon={Location01Icon} text={job.siteName} />
      </View>
    </View>
  )
}
