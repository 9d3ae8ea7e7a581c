import './global.css'

import { ExpoRoot } from 'expo-router'
import { type ReactNode, useEffect } from 'react'

import { useDeletedAccountCleanup } from '@/lib/auth/useDeletedAccountCleanup'
import { watchSession } from '@/lib/auth/watchSession'
import { watchNetwork } from '@/lib/sync/watchNetwork'
import { AppProviders } from '@/providers/AppProviders'
import type { Services } from '@/services/services'

const routes = require.context('./app')

function DeletedAccountCleanup({ services }: { services: Services }): ReactNode {
  useDeletedAccountCleanup(services)
  return null
}

/** Must subscribe to no state, because rendering `ExpoRoot` again discards the loaded data. */
export function Root({ services }: { services: Services }): ReactNode {
  useEffect(() => watchNetwork(), [])
  useEffect(() => watchSession(services), [services])

  return (
    <AppProviders services={services}>
      <DeletedAccountCleanup services={services} />
      <ExpoRoot context={routes} />
    </AppProviders>
  )
}
