import type { JSHandle, Page } from '@playwright/test'

import type { PartName } from '@dev/pumpRoom/model/layout'
import type { PumpRoomHandle, ScreenPoint } from '@dev/pumpRoom/pumpRoomHandle'
import type { Marker, Point3 } from '@domain/spatial/types'

/** Moves the simulated user. Every method waits until the camera is tracking and at rest. */
export class PumpRoom {
  constructor(private readonly page: Page) {}

  async lookAtTag(): Promise<void> {
    const room = await this.waitForFrame()
    await room.evaluate((handle) => handle.lookAtTag())
    await this.waitForFrame()
  }

  /** Stands at arm's length, with the part at the centre of the camera view. */
  async aimAtPart(partName: PartName): Promise<void> {
    const room = await this.waitForFrame()
    await room.evaluate((handle, name) => handle.aimAtPart(name), partName)
    await this.waitForFrame()
  }

  /** Jumps to a view of the whole skid. Azimuth 0 is its front. */
  async showOverview(azimuthDeg?: number): Promise<void> {
    const room = await this.waitForFrame()
    await room.evaluate((handle, azimuth) => handle.showOverview(azimuth), azimuthDeg)
    await this.waitForFrame()
  }

  async getAzimuthDeg(): Promise<number> {
    const room = await this.waitForFrame()
    return room.evaluate((handle) => handle.getStatus().azimuthDeg)
  }

  async getPartScreenPoint(partName: PartName): Promise<ScreenPoint> {
    const room = await this.waitForFrame()
    return room.evaluate((handle, name) => handle.getPartScreenPoint(name), partName)
  }

  /** Returns the true room position of the surface that was tapped. */
  async tapPart(partName: PartName): Promise<Point3> {
    const point = await this.getPartScreenPoint(partName)
    const position = await this.getRoomPosition(point)
    await this.page.mouse.click(point.x, point.y)
    return position
  }

  async getRoomPosition(point: ScreenPoint): Promise<Point3> {
    const room = await this.waitForFrame()
    return room.evaluate((handle, screenPoint) => handle.getRoomPosition(screenPoint), point)
  }

  async getDrawnMarkers(): Promise<Marker[]> {
    const room = await this.waitForFrame()
    return room.evaluate((handle) => handle.getDrawnMarkers())
  }

  /** Waits for the marker, and returns the room position at which the user sees it. */
  async getMarkerRoomPosition(label: string): Promise<Point3> {
    const position = await this.page.waitForFunction(
      (expectedLabel) =>
        window.pumpRoom?.getDrawnMarkers().find((marker) => marker.label === expectedLabel)
          ?.position,
      label
    )
    return (await position.jsonValue()) as Point3
  }

  private async waitForFrame(): Promise<JSHandle<PumpRoomHandle>> {
    const room = await this.page.waitForFunction(
      () => window.pumpRoom?.getStatus().isSettled && window.pumpRoom
    )
    return room as JSHandle<PumpRoomHandle>
  }
}
