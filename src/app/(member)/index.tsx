import InboxIcon from '@hugeicons/core-free-icons/InboxIcon'
import type { ReactNode } from 'react'

import { ActionMenu } from '@/components/core/ActionMenu'
import { Button } from '@/components/core/Button'
import { EmptyState } from '@/components/core/EmptyState'
import { Screen } from '@/components/core/Screen'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { TextField } from '@/components/core/TextField'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'

export default function Route(): ReactNode {
  const user = useCurrentUser()
  const go = (): void => showToast({ message: 'Saved', description: 'More' })
  return (
    <Screen
      isDestination
      title="Home"
      subtitle={user.orgName}
      actions={
        <ActionMenu title="Menu" actions={[{ label: 'One', icon: InboxIcon, onPress: go }]} />
      }
      footer={<Button size="large" label="Go" onPress={go} />}
    >
      <SegmentedControl
        label="x"
        value="a"
        onChange={go}
        options={[
          { value: 'a', label: 'All' },
          { value: 'b', label: 'Due today' }
        ]}
      />
      <TextField label="Title" autoFocus characterLimit={80} />
      <EmptyState
        icon={InboxIcon}
        title="Nothing here"
        message="Offers from teammates appear here."
      />
    </Screen>
  )
}
