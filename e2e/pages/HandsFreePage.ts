import { expect, type Locator, type Page } from '@playwright/test'

import { PHOTO_WIDTH_DEG } from '@/lib/handsFree/headAim'
import type { PartName } from '@dev/pumpRoom/model/layout'
import { readSeedManifest, readSeedMap } from '@dev/seed/assets/seedAssets'
import { getCoverKeyframe } from '@domain/spatial/mapFile'
import { projectPoint, VIEW_CENTER } from '@domain/spatial/projection'

import { PumpRoom } from './PumpRoom'

/** Speaks and turns the head. It never clicks or types. */
export class HandsFreePage {
  readonly room: PumpRoom
  private photoAim = VIEW_CENTER

  constructor(readonly page: Page) {
    this.room = new PumpRoom(page)
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  /** Waits until something listens, speaks, and then waits for `expectedText` if it is given. */
  async sayText(text: string, expectedText?: string | RegExp): Promise<void> {
    await this.page.waitForFunction((spokenText) => window.fakeSpeech?.sayText(spokenText), text)
    if (expectedText) await expect(this.getText(expectedText)).toBeVisible()
  }

  /** Returns while the dictation may still be open: the next command or a silence ends it. */
  async dictateText(command: string, text: string): Promise<void> {
    await this.sayText(command, 'Finish dictation')
    await this.sayText(text)
  }

  /** For a dictation that the app shows for review. */
  async dictateAndConfirm(command: string, text: string): Promise<void> {
    await this.dictateText(command, text)
    await expect(this.getButton('Confirm')).toBeVisible()
    await this.sayText('confirm')
    await expect(this.getButton('Confirm')).toBeHidden()
  }

  /** Starts at the hands-free start screen, and chooses the first equipment. */
  async createProcedure(title: string): Promise<void> {
    await this.sayText('new procedure', /^P-101 · /)
    await this.dictateAndConfirm('select item 1', title)
    await expect(this.getText('Step 1 of 1')).toBeVisible()
  }

  async alignToTag(): Promise<void> {
    await this.room.lookAtTag()
    await expect(this.page.getByRole('progressbar', { name: 'Aligning to the tag' })).toBeHidden()
  }

  /** Turns the head until the reticle is on the part, in the map's cover photo at zoom 1. */
  async aimAtPartInPhoto(partName: PartName): Promise<void> {
    const photo = getCoverKeyframe(readSeedMap())
    const target = projectPoint(photo, readSeedManifest().parts[partName].anchor)
    const heightDeg = (PHOTO_WIDTH_DEG * photo.height) / photo.width
    await this.page.evaluate((change) => window.fakeHead.turnHead(change), {
      yawDeg: (target.x - this.photoAim.x) * PHOTO_WIDTH_DEG,
      pitchDeg: (this.photoAim.y - target.y) * heightDeg
    })
    this.photoAim = target
  }

  async publishProcedure(): Promise<void> {
    await this.sayText('publish', 'Publish version 1?')
    await expect(this.getText(/to upload first$/)).toBeHidden()
    await this.sayText('confirm', 'Published as version 1')
  }

  /** Waits for the previous action's confirmation to pass, during which nothing completes. */
  async completeStep(expectedText: string): Promise<void> {
    await expect(this.getText('Complete step')).toBeVisible()
    await expect(this.getText(/^(Saved|Step \d+ (done|skipped))$/)).toBeHidden()
    await this.sayText('complete step', expectedText)
  }
}
