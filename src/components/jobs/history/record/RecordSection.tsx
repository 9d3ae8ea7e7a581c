import type { ReactNode } from 'react'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'

interface RecordSectionProps {
  title: string
  /** Shown at the end of the title's line. */
  caption?: string
  /** The rows. */
  children: ReactNode
}

export function RecordSection({ title, caption, children }: RecordSectionProps): ReactNode {
  const accessory = caption !== undefined && (
    <Text variant="caption" color="foreground-muted" className="flex-1 text-right">
      {caption}
    </Text>
  )
  return (
    <LabeledGroup label={title} accessory={accessory}>
      <ListGroup role="region" aria-label={title}>
        {children}
      </ListGroup>
    </LabeledGroup>
  )
}
