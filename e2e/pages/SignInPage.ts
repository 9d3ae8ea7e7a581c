import { expect, type Page } from '@playwright/test'

/** The screens before Home: sign-in, sign-up and Welcome. */
export class SignInPage {
  constructor(readonly page: Page) {}

  getTitle() {
    return this.page.getByRole('heading', { name: 'Sign in to Stepmark' })
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true })
  }

  async pressButton(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click()
  }

  async signIn(credentials: { email: string; password: string }) {
    await this.fillCredentials(credentials)
    await this.pressButton('Sign in')
  }

  /** Starts on the sign-in screen and ends on Welcome. */
  async signUp(credentials: { email: string; password: string }) {
    await this.pressButton('Create an account')
    await expect(this.getTitle()).toBeHidden()
    await this.fillCredentials(credentials)
    await this.pressButton('Create account')
    await expect(this.page.getByRole('heading', { name: 'Welcome to Stepmark' })).toBeVisible()
  }

  /** Starts on Welcome and ends on Home. */
  async startOrganisation({ displayName, orgName }: { displayName: string; orgName: string }) {
    await this.page.getByRole('radio', { name: 'New organisation' }).click()
    await this.getField('Your name').fill(displayName)
    await this.getField('Organisation name').fill(orgName)
    await this.pressButton('Continue')
    await expect(this.page.getByRole('heading', { name: 'Get to your first job' })).toBeVisible()
  }

  async joinOrganisation({ displayName, code }: { displayName: string; code: string }) {
    await this.getField('Your name').fill(displayName)
    await this.getField('Invite code').fill(code)
    await this.pressButton('Continue')
  }

  private async fillCredentials({ email, password }) {
    await this.getField('Work e-mail').fill(email)
    await this.getField('Password').fill(password)
  }
}
