import type { ReactNode } from 'react'

import { SettingsScreen } from '@/components/settings/SettingsScreen'

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen />
}
