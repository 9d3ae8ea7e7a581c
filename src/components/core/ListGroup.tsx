import { Children, isValidElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Card } from './Card'

/** A card of rows with a divider between each pair. */
export function ListGroup({ children, className, ...props }: ViewProps): ReactNode {
  return (
    <Card className={mergeClasses('overflow-hidden p-0', className)} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={mergeClasses('border-border', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
    </Card>
  )
}
