import type { NormalizedPoint } from '@domain/spatial/types'

const DRAG_THRESHOLD_PX = 6
const WHEEL_ZOOM_RATE = 0.0015
const CONTROL_SELECTOR = 'a, button, input, select, textarea, [role=button], [role=tab]'

/** A control that covers this share of the view is the app's tap-to-place surface. */
const TAP_SURFACE_AREA_RATIO = 0.35

export interface GestureHandlers {
  onWalk(deltaXPx: number, deltaYPx: number): void
  onAim(deltaXPx: number, deltaYPx: number): void
  /** A `distanceFactor` below 1 moves the camera toward `point`. */
  onApproach(distanceFactor: number, point: NormalizedPoint): void
}

/**
 * Listens on the window until `signal` aborts, because the app lays its own views over `view`.
 * A drag walks; with Shift, the right button or two fingers it aims. Taps pass through.
 */
export function listenForGestures(
  view: HTMLElement,
  handlers: GestureHandlers,
  signal: AbortSignal
): void {
  const pointers = new Map<number, PointerEvent>()
  let isDragging = false

  function handlePointerDown(event: PointerEvent): void {
    if (pointers.size === 0) isDragging = false
    if (isOnCameraImage(event, view)) pointers.set(event.pointerId, event)
  }

  function handlePointerMove(event: PointerEvent): void {
    const previous = pointers.get(event.pointerId)
    if (!previous || (!isDragging && getDistance(event, previous) < DRAG_THRESHOLD_PX)) return
    isDragging = true
    pointers.set(event.pointerId, event)

    const deltaX = event.clientX - previous.clientX
    const deltaY = event.clientY - previous.clientY
    const otherPointer = [...pointers.values()].find((pointer) => pointer !== event)
    if (otherPointer) {
      const spanRatio =
        getDistance(previous, otherPointer) / Math.max(getDistance(event, otherPointer), 1)
      handlers.onApproach(spanRatio, { x: 0.5, y: 0.5 })
      handlers.onAim(deltaX / 2, deltaY / 2)
    } else if (event.shiftKey || event.buttons === 2) {
      handlers.onAim(deltaX, deltaY)
    } else {
      handlers.onWalk(deltaX, deltaY)
    }
  }

  function handleWheel(event: WheelEvent): void {
    if (!isOnCameraImage(event, view)) return
    event.preventDefault()
    const point = normalizeClientPoint(view, event)
    handlers.onApproach(Math.exp(event.deltaY * WHEEL_ZOOM_RATE), point)
  }

  function suppressClickAfterDrag(event: MouseEvent): void {
    if (isDragging) event.stopPropagation()
    isDragging = false
  }

  function suppressBrowserGesture(event: Event): void {
    if (pointers.size > 0) event.preventDefault()
  }

  const options = { capture: true, passive: false, signal }
  window.addEventListener('pointerdown', handlePointerDown, options)
  window.addEventListener('pointermove', handlePointerMove, options)
  window.addEventListener('wheel', handleWheel, options)
  window.addEventListener('click', suppressClickAfterDrag, options)
  for (const type of ['pointerup', 'pointercancel'] as const) {
    window.addEventListener(type, (event) => pointers.delete(event.pointerId), options)
  }
  for (const type of ['contextmenu', 'selectstart', 'touchmove']) {
    window.addEventListener(type, suppressBrowserGesture, options)
  }
}

/** Converts viewport pixels to a position in `view`. */
export function normalizeClientPoint(
  view: HTMLElement,
  { x, y }: { x: number; y: number }
): NormalizedPoint {
  const { left, top, width, height } = view.getBoundingClientRect()
  return { x: (x - left) / width, y: (y - top) / height }
}

function getDistance(a: MouseEvent, b: MouseEvent): number {
  return Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY)
}

function isOnCameraImage(event: MouseEvent, view: HTMLElement): boolean {
  const { x, y } = normalizeClientPoint(view, event)
  const isInsideView = x >= 0 && x <= 1 && y >= 0 && y <= 1
  return (
    isInsideView &&
    !event
      .composedPath()
      .some((target) => target instanceof Element && handlesOwnGestures(target, view))
  )
}

function handlesOwnGestures(element: Element, view: HTMLElement): boolean {
  if (element.contains(view)) return false
  if (element.matches('[role=dialog], [aria-modal=true]')) return true
  if (element.matches(CONTROL_SELECTOR)) {
    const viewArea = view.clientWidth * view.clientHeight
    return element.clientWidth * element.clientHeight < viewArea * TAP_SURFACE_AREA_RATIO
  }
  const hasOverflow =
    element.scrollHeight > element.clientHeight || element.scrollWidth > element.clientWidth
  return hasOverflow && /auto|scroll/.test(getComputedStyle(element).overflow)
}
