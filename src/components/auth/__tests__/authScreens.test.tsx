import { fireEvent, screen } from '@testing-library/react-native'
import { FirebaseError } from 'firebase/app'
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword
} from 'firebase/auth'

import { advanceTime, pressControl, typeText } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { MembershipForm } from '@/components/auth/MembershipForm'
import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen'
import { SignInScreen } from '@/components/auth/SignInScreen'
import { SignUpScreen } from '@/components/auth/SignUpScreen'

jest.mock('firebase/auth', () => ({
  createUserWithEmailAndPassword: jest.fn(async () => undefined),
  sendPasswordResetEmail: jest.fn(async () => undefined),
  signInWithEmailAndPassword: jest.fn(async () => undefined)
}))

const EMAIL = 'zoe@example.com'
const services = { auth: {} }

beforeEach(() => jest.clearAllMocks())

describe('SignInScreen', () => {
  async function renderFilledForm({ email = EMAIL, password = 'secret' } = {}) {
    await renderWithServices(<SignInScreen />, { services })
    await typeText('Work e-mail', email)
    await typeText('Password', password)
  }

  it('normalises a pasted address and leaves the password unchanged', async () => {
    await renderFilledForm({ email: ' Zoe@Example.com ', password: ' Secret ' })

    await pressControl('button', 'Sign in')

    expect(signInWithEmailAndPassword).toHaveBeenCalledWith(services.auth, EMAIL, ' Secret ')
  })

  it('submits on Return in the password field', async () => {
    await renderFilledForm()

    fireEvent(screen.getByLabelText('Password'), 'submitEditing')
    await advanceTime()

    expect(signInWithEmailAndPassword).toHaveBeenCalledTimes(1)
  })

  it('reveals the password on request', async () => {
    await renderFilledForm()
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true)

    await pressControl('button', 'Show password')

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
  })

  it.each([
    ['auth/invalid-credential', /^Wrong e-mail or password/],
    ['auth/network-request-failed', /^Offline/],
    ['auth/too-many-requests', /^Too many attempts/]
  ])('explains %s', async (code, expectedText) => {
    signInWithEmailAndPassword.mockRejectedValueOnce(new FirebaseError(code, code))
    await renderFilledForm()

    await pressControl('button', 'Sign in')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

describe('SignUpScreen', () => {
  it('rejects a short password without a request', async () => {
    await renderWithServices(<SignUpScreen initialEmail={EMAIL} />)
    await typeText('Password', '1234567')

    await pressControl('button', 'Create account')

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen()
    expect(createUserWithEmailAndPassword).not.toHaveBeenCalled()
  })
})

describe('ResetPasswordScreen', () => {
  async function submitWithFailure(code) {
    sendPasswordResetEmail.mockRejectedValueOnce(new FirebaseError(code, code))
    await renderWithServices(<ResetPasswordScreen initialEmail={EMAIL} />, { services })
    await pressControl('button', 'Send reset link')
  }

  it('does not reveal that an address has no account', async () => {
    await submitWithFailure('auth/user-not-found')

    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen()
  })

  it('reports a request that did not reach the server', async () => {
    await submitWithFailure('auth/network-request-failed')

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
  })
})

describe('MembershipForm', () => {
  it('keeps the typed name when the mode changes', async () => {
    await renderWithServices(<MembershipForm />)
    await typeText('Your name', 'Zoe Park')

    await pressControl('radio', 'New organisation')

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Zoe Park')
  })
})
