import { expect, type Page } from '@playwright/test'

const INVITE_CODE_PATTERN = /^\w{4}-\w{4}$/

export class TeamPage {
  constructor(readonly page: Page) {}

  getMember(displayName: string) {
    return this.page.getByRole('button', { name: displayName })
  }

  getInvite(email: string) {
    return this.page.getByRole('group', { name: email })
  }

  async pressButton(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click()
  }

  async openTab(name: 'Members' | 'Invites') {
    await this.page.getByRole('radio', { name, exact: true }).click()
  }

  async toggleRole(role: string) {
    await this.page.getByRole('checkbox', { name: new RegExp(`^${role}`) }).click()
  }

  async readOrganisationCode() {
    await this.openTab('Invites')
    const card = this.page.getByRole('group', { name: 'Organisation code' })
    const code = await card.getByText(INVITE_CODE_PATTERN).textContent()
    await this.openTab('Members')
    return code
  }

  async addRole(displayName: string, role: string) {
    await this.getMember(displayName).click()
    await this.toggleRole(role)
    await this.pressButton('Save roles')
    await expect(this.getMember(displayName)).toContainText(role)
  }

  /** Leaves the member's detail open. */
  async deactivateMember(displayName: string) {
    await this.getMember(displayName).click()
    await this.pressButton('Deactivate')
    const sheet = this.page.getByRole('dialog', { name: `Deactivate ${displayName}?` })
    await sheet.getByRole('button', { name: 'Deactivate' }).click()
    await expect(this.page.getByRole('button', { name: 'Reactivate' })).toBeVisible()
  }

  /** Invites `email` as an operator, and returns the code from the sheet that stays open. */
  async createInvite(email: string) {
    await this.pressButton('Invite')
    await this.page.getByRole('textbox', { name: 'Work e-mail' }).fill(email)
    await this.pressButton('Create invite')
    const sheet = this.page.getByRole('dialog', { name: 'Send the invite' })
    return sheet.getByText(INVITE_CODE_PATTERN).textContent()
  }
}
