/** In points. */
const MIN_SWIPE_DISTANCE = 80
const MAX_SWIPE_DURATION_MS = 600

export interface TouchSample {
  x: number
  y: number
  timeMs: number
}

/** Uses distance, because a gloved finger is slow and dropped frames distort a measured velocity. */
export class SwipeDetector {
  private start: TouchSample = { x: 0, y: 0, timeMs: -Infinity }

  startTouch(start: TouchSample): void {
    this.start = start
  }

  /** Returns the direction of the swipe, or null if the touch was not one. */
  endTouch(end: TouchSample): 'left' | 'right' | null {
    const { start } = this
    const distanceX = Math.abs(end.x - start.x)
    if (distanceX < MIN_SWIPE_DISTANCE || distanceX < Math.abs(end.y - start.y)) return null
    if (end.timeMs - start.timeMs > MAX_SWIPE_DURATION_MS) return null
    return end.x < start.x ? 'left' : 'right'
  }
}
