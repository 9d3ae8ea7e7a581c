import type { ReactNode } from 'react'

import { CallHost } from '@/components/calls/CallHost'
import { OverlayHost } from '@/components/core/Overlay'
import { MemberShell } from '@/components/shell/MemberShell'
import { CallsProvider } from '@/providers/CallsProvider'
import { DraftsProvider } from '@/providers/DraftsProvider'
import { JobsProvider } from '@/providers/JobsProvider'
import { MapsProvider } from '@/providers/MapsProvider'
import { NotificationsProvider } from '@/providers/NotificationsProvider'
import { TrainingProvider } from '@/providers/TrainingProvider'
import { UserProvider } from '@/providers/UserProvider'

/** Puts Home below a screen that was opened by a link. */
export const unstable_settings = { anchor: 'index' }

export default function MemberLayout(): ReactNode {
  return (
    <UserProvider>
      <MapsProvider>
        <DraftsProvider>
          <JobsProvider>
            <TrainingProvider>
              <NotificationsProvider>
                <CallsProvider>
                  <OverlayHost>
                    <CallHost>
                      <MemberShell />
                    </CallHost>
                  </OverlayHost>
                </CallsProvider>
              </NotificationsProvider>
            </TrainingProvider>
          </JobsProvider>
        </DraftsProvider>
      </MapsProvider>
    </UserProvider>
  )
}
