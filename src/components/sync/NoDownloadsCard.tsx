import type { ReactNode } from 'react'

import { Card } from '@/components/core/Card'
import type { IconSource } from '@/components/core/Icon'
import { IconTile } from '@/components/core/IconTile'
import { Text } from '@/components/core/Text'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'

interface NoDownloadsCardProps {
  icon: IconSource
  message: string
}

export function NoDownloadsCard({ icon, message }: NoDownloadsCardProps): ReactNode {
  const { isTablet } = useLayout()
  return (
    <Card
      className={mergeClasses('items-center gap-3', isTablet ? 'grow justify-center' : 'flex-row')}
    >
      <IconTile icon={icon} className="h-12 w-12" />
      <Text
        variant="secondary"
        color="foreground-muted"
        className={isTablet ? 'max-w-80 text-center' : 'flex-1'}
      >
        {message}
      </Text>
    </Card>
  )
}
