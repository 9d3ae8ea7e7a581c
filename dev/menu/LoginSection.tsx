import { type Auth, signInWithEmailAndPassword, signOut } from 'firebase/auth'
import { type ReactNode, useState } from 'react'

import { TEST_LOGINS, type TestLogin } from '@dev/seed/testLogins'

import { MenuButton, MenuNote, MenuSection } from './menuControls'

export function LoginSection({ auth, onSignedIn }: { auth: Auth; onSignedIn(): void }): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  async function switchUser({ email, password }: TestLogin): Promise<void> {
    try {
      await signOut(auth)
      await signInWithEmailAndPassword(auth, email, password)
      onSignedIn()
    } catch (error) {
      setErrorMessage(`Could not sign in as ${email}. ${String(error)}`)
    }
  }

  return (
    <MenuSection title="Sign in as">
      {Object.values(TEST_LOGINS).map((login) => (
        <MenuButton
          key={login.email}
          label={login.displayName}
          detail={login.roles.includes('admin') ? 'admin, every role' : login.roles.join(', ')}
          isSelected={auth.currentUser?.email === login.email}
          onClick={() => void switchUser(login)}
        />
      ))}
      {errorMessage && <MenuNote>{errorMessage}</MenuNote>}
    </MenuSection>
  )
}
