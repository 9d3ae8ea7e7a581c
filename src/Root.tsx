import './global.css'

import { ExpoRoot } from 'expo-router'
import { type ReactNode, useEffect } from 'react'

import { useDeletedAccountCleanup } from '@/lib/auth/useDeletedAccountCleanup'
import { watchSession } from '@/lib/auth/watchSession'
import { watchNetwork } from '@/lib/sync/watchNetwork'
import { AppProviders } from '@/providers/AppProviders'
import type { Services } from '@/services/services'

const routes = require.context('./app')

export function Root({ services }: { services: Services }): ReactNode {
  useEffect(() => watchNetwork(), [])
  useEffect(() => watchSession(services), [services])
  useDeletedAccountCleanup(services)

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  )
}
