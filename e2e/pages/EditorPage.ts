import { expect, type Locator, type Page } from '@playwright/test'

import type { PartName } from '@dev/pumpRoom/model/layout'
import type { Point3 } from '@domain/spatial/types'

import { PumpRoom } from './PumpRoom'

interface StepFields {
  title: string
  body?: string
  warning?: 'Caution' | 'Danger'
  evidence?: 'Photo' | 'Video' | 'Note'
}

export function getEditorPath(procedureId: string): string {
  return `/procedures/${procedureId}/editor`
}

/** Works on a phone, where it switches panes, and on a tablet. */
export class EditorPage {
  readonly titleField: Locator
  readonly bodyField: Locator
  readonly room: PumpRoom

  constructor(readonly page: Page) {
    this.titleField = this.getField('Title')
    this.bodyField = this.getField('Instructions')
    this.room = new PumpRoom(page)
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true })
  }

  getRow(order: number): Locator {
    return this.getButton(new RegExp(`^Step ${order}: `))
  }

  async chooseOption(groupName: string, name: string): Promise<void> {
    const group = this.page.getByRole('radiogroup', { name: groupName })
    await group.getByRole('radio', { name }).click()
  }

  async showPane(name: 'Steps' | 'Write' | 'Place'): Promise<void> {
    await this.getButton('Redo').waitFor()
    const isPhone = await this.page.getByRole('radiogroup', { name: 'Editor view' }).isVisible()
    if (isPhone) await this.chooseOption('Editor view', name)
  }

  async chooseMenuAction(name: string): Promise<void> {
    await this.getButton('More actions').click()
    await this.page.getByRole('dialog').getByRole('button', { name }).click()
  }

  async selectStep(order: number): Promise<void> {
    await this.showPane('Steps')
    await this.getRow(order).click()
  }

  async addStep({ title, body, warning, evidence }: StepFields): Promise<void> {
    await this.showPane('Steps')
    await this.getButton('Add step').click()
    await this.titleField.fill(title)
    if (body) await this.bodyField.fill(body)
    if (warning) await this.chooseOption('Warning level', warning)
    if (evidence) await this.chooseOption('Evidence needed', evidence)
  }

  async dragStep(fromOrder: number, toOrder: number): Promise<void> {
    const target = await this.page.getByLabel(`Reorder step ${toOrder}`).boundingBox()
    if (!target) throw new Error(`The row of toOrder (${toOrder}) is not visible`)
    await this.page.getByLabel(`Reorder step ${fromOrder}`).hover()
    await this.page.mouse.down()
    await this.page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
      steps: 20
    })
    await this.page.mouse.up()
  }

  async placeAtTag(): Promise<void> {
    await this.showPane('Write')
    await this.getButton('Place at tag').click()
  }

  /** Call once, before `placeByTap` or `placeByReticle`. */
  async alignToTag(): Promise<void> {
    await this.showPane('Place')
    await this.room.lookAtTag()
    await expect(this.getButton('Place here')).toBeVisible()
  }

  /** Returns the true room position of the surface that was tapped. */
  async placeByTap(partName: PartName): Promise<Point3> {
    await this.showPane('Place')
    await this.room.aimAtPart(partName)
    const position = await this.room.tapPart(partName)
    await this.expectPlaced()
    return position
  }

  async placeByReticle(partName: PartName): Promise<void> {
    await this.showPane('Place')
    await this.room.aimAtPart(partName)
    await this.getButton('Place here').click()
    await this.expectPlaced()
  }

  async expectPlaced(): Promise<void> {
    await expect(this.getButton('Nudge pin')).toBeVisible()
  }

  async requestPublish(): Promise<void> {
    await this.showPane('Steps')
    await this.getButton('Publish').click()
  }

  async publish(changeNote = ''): Promise<void> {
    await this.requestPublish()
    await this.getField('Change note (optional)').fill(changeNote)
    await this.getButton(/^Publish version/).click()
    await expect(this.page.getByText(/^Published as version/)).toBeVisible()
  }
}
