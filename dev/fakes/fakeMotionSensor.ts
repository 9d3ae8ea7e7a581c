import { createStore } from 'zustand'

import type { HeadDirection, MotionSensor } from '@/services/motionSensor'

declare global {
  interface Window {
    /** Lets browser tests turn the simulated head. */
    fakeHead?: { turnHead(change: HeadDirection): void }
  }
}

const directionStore = createStore<HeadDirection>()(() => ({ yawDeg: 0, pitchDeg: 0 }))

export const fakeMotionSensor: MotionSensor = {
  subscribeToDirection(onDirection) {
    onDirection(directionStore.getState())
    return directionStore.subscribe((direction) => onDirection(direction))
  }
}

export function turnHead(change: HeadDirection): void {
  directionStore.setState(({ yawDeg, pitchDeg }) => ({
    yawDeg: yawDeg + change.yawDeg,
    pitchDeg: pitchDeg + change.pitchDeg
  }))
}

window.fakeHead = { turnHead }
