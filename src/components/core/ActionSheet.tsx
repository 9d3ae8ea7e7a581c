import type { ReactNode } from 'react'

import type { IconSource } from './Icon'
import { IconTile } from './IconTile'
import { ListGroup } from './ListGroup'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

export interface MenuAction {
  label: string
  icon: IconSource
  description?: string
  /** Disables the action and replaces `description`. */
  disabledReason?: string
  isDestructive?: boolean
  isHidden?: boolean
  onPress(): void
}

interface ActionSheetProps {
  title: string
  actions: MenuAction[]
  onClose(): void
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions
          .filter((action) => !action.isHidden)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : 'foreground'}
              subtitle={action.disabledReason ?? action.description}
              leading={
                <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'neutral'} />
              }
              trailing={null}
              disabled={action.disabledReason !== undefined}
              onPress={() => {
                onClose()
                action.onPress()
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  )
}
