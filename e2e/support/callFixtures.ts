import { expect } from '@playwright/test'

import { addStartedJob } from '@dev/seed/builders/jobs'
import type { SeedAccount } from '@dev/seed/builders/organisation'
import type { HelpCall } from '@domain/calls/types'
import { getHelpCallsCollection } from '@functions/calls/references'
import { getPresenceCollection } from '@functions/team/references'

import { CallPage } from '../pages/CallPage'
import { JobRunPage } from '../pages/JobRunPage'
import { test as baseTest } from './fixtures'

interface CallFixtures {
  /** A job of `operator`, who has finished its first step. */
  jobId: string
  /** Opens that job's run: as a step list, or aligned in AR for `hasAr`. */
  openCaller(options?: {
    hasAr?: boolean
    device?: string
    devSettings?: object
  }): Promise<CallPage>
  /** Resolves once `account` counts as online. */
  openParticipant(account: SeedAccount, options?: object): Promise<CallPage>
  readCalls(): Promise<HelpCall[]>
}

export const test = baseTest.extend<CallFixtures>({
  jobId: async ({ organisation, pump: { procedureId } }, provide) => {
    await provide(await addStartedJob(organisation, { procedureId }))
  },

  openParticipant: async ({ organisation, openApp }, provide) => {
    await provide(async (account, options) => {
      const participant = new CallPage(await openApp(account, options))
      const presence = getPresenceCollection(organisation.server.firestore).doc(account.id)
      await expect.poll(async () => (await presence.get()).exists).toBe(true)
      await participant.trackConnections()
      return participant
    })
  },

  openCaller: async ({ organisation, jobId, openParticipant }, provide) => {
    await provide(async ({ hasAr = false, device, devSettings } = {}) => {
      const caller = await openParticipant(organisation.members.operator, {
        path: `/jobs/${jobId}/run`,
        device,
        devSettings: { isArUnsupported: !hasAr, ...devSettings }
      })
      if (hasAr) await new JobRunPage(caller.page).alignToTag()
      return caller
    })
  },

  readCalls: async ({ organisation, jobId }, provide) => {
    const query = getHelpCallsCollection(organisation.server.firestore).where('jobId', '==', jobId)
    await provide(async () => (await query.get()).docs.map((snapshot) => snapshot.data()))
  }
})
