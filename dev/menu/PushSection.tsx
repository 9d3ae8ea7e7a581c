import { getDoc } from 'firebase/firestore'
import type { ReactNode } from 'react'

import { getDocument } from '@/lib/query/documents'
import type { Backend } from '@/services/backend'
import { rotateFakePushToken, useFakePushState } from '@dev/fakes/fakePushReceiver'
import type { LatestNotification } from '@domain/push/types'

import { MenuButton, MenuSection } from './menuControls'

async function tapLatestNotification({ auth, firestore }: Backend): Promise<void> {
  if (!auth.currentUser) return
  const reference = getDocument<LatestNotification>(
    firestore,
    'notifications',
    auth.currentUser.uid
  )
  useFakePushState.setState({ tappedPayload: (await getDoc(reference)).data()?.data })
}

export function PushSection({ backend }: { backend: Backend }): ReactNode {
  const isGranted = useFakePushState((state) => state.permissionStatus === 'granted')
  return (
    <MenuSection title="Notifications">
      <MenuButton
        label="Tap the latest one"
        onClick={() => tapLatestNotification(backend).catch(console.warn)}
      />
      <MenuButton
        label="Not yet allowed"
        isSelected={!isGranted}
        onClick={() =>
          useFakePushState.setState({ permissionStatus: isGranted ? 'undetermined' : 'granted' })
        }
      />
      <MenuButton label="Rotate token" onClick={rotateFakePushToken} />
    </MenuSection>
  )
}
