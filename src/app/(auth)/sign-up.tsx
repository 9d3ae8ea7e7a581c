import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { SignUpScreen } from '@/components/auth/SignUpScreen'

export default function SignUpRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>()
  return <SignUpScreen initialEmail={email} />
}
