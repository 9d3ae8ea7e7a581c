import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen'

export default function ResetPasswordRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>()
  return <ResetPasswordScreen initialEmail={email} />
}
