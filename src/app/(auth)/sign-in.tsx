import type { ReactNode } from 'react'

import { SignInScreen } from '@/components/auth/SignInScreen'

export default function SignInRoute(): ReactNode {
  return <SignInScreen />
}
