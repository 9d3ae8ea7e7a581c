import { expect, type Locator, type Page } from '@playwright/test'

import type { PartName } from '@dev/pumpRoom/model/layout'

import { PumpRoom } from './PumpRoom'

type ScanModeLabel = 'All round' | 'Against a wall'

/** Just under one sector of a scan all round, so that a step covers at most one new sector. */
const WALK_STEP_DEG = 17
const MAX_WALK_STEP_COUNT = 60
const SECTOR_TIMEOUT_MS = 1500

export class MappingPage {
  readonly coverageRing: Locator
  readonly saveButton: Locator
  private readonly room: PumpRoom

  constructor(private readonly page: Page) {
    this.coverageRing = page.getByRole('progressbar', { name: 'Coverage' })
    this.saveButton = page.getByRole('button', { name: 'Save map' })
    this.room = new PumpRoom(page)
  }

  /** Chooses the scan mode and waits for the alignment. */
  async selectScanMode(label: ScanModeLabel): Promise<void> {
    await this.page.getByRole('radio', { name: label }).click()
    await this.page.getByRole('button', { name: 'Start mapping' }).click()
    await expect(this.page.getByRole('heading', { name: 'Tap the centre' })).toBeVisible()
  }

  async tapCenter(): Promise<void> {
    await this.room.showOverview()
    // A simulated hit test can miss, as a real one does.
    await expect(async () => {
      await this.room.tapPart('couplingGuard')
      await expect(this.coverageRing).toBeVisible({ timeout: 3000 })
    }).toPass({ timeout: 30_000 })
  }

  async getCoverage(): Promise<number> {
    return Number(await this.coverageRing.getAttribute('aria-valuenow'))
  }

  /** Walks to the right until the coverage is at least `minCoverage` percent. */
  async walkToCoverage(minCoverage: number): Promise<void> {
    const startDeg = await this.room.getAzimuthDeg()
    let coverage = await this.waitForCoverageAbove(0)
    for (let stepCount = 1; coverage < minCoverage; stepCount++) {
      expect(stepCount, `coverage stopped at ${coverage}%`).toBeLessThan(MAX_WALK_STEP_COUNT)
      await this.room.showOverview(startDeg + stepCount * WALK_STEP_DEG)
      coverage = await this.waitForCoverageAbove(coverage)
    }
  }

  /** Runs a scan all round from the first screen, without saving it. */
  async mapToCoverage(minCoverage: number): Promise<void> {
    await this.selectScanMode('All round')
    await this.tapCenter()
    await this.walkToCoverage(minCoverage)
  }

  /** Waits until the map is stored on the device and the screen has closed. */
  async saveMap(): Promise<void> {
    await this.saveButton.click()
    await expect(this.saveButton).toBeHidden()
  }

  /** Returns the unchanged coverage after a timeout, when the sector was already covered. */
  private async waitForCoverageAbove(previousCoverage: number): Promise<number> {
    const deadlineMs = Date.now() + SECTOR_TIMEOUT_MS
    let coverage = await this.getCoverage()
    while (coverage <= previousCoverage && Date.now() < deadlineMs) {
      await this.page.waitForTimeout(50)
      coverage = await this.getCoverage()
    }
    return coverage
  }
}

export class RealignPage {
  constructor(private readonly page: Page) {}

  async selectStepMarker(order: number): Promise<void> {
    await this.page.getByRole('button', { name: `Pin ${order}`, exact: true }).click()
  }

  async openCamera(): Promise<void> {
    await this.page.getByRole('button', { name: 'Continue', exact: true }).click()
    await expect(this.page.getByRole('heading', { name: 'Point at spot A' })).toBeVisible()
  }

  async measurePart(label: 'A' | 'B', partName: PartName): Promise<void> {
    await new PumpRoom(this.page).aimAtPart(partName)
    await this.page.getByRole('button', { name: `Mark spot ${label}` }).click()
  }
}
