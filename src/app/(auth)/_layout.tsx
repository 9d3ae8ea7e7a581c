import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { useStackOptions } from '@/lib/navigation/useStackOptions'

export const unstable_settings = { anchor: 'sign-in' }

export default function AuthLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />
}
