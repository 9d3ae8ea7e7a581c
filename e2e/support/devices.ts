export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
  /** Shows the content that a phone reaches by scrolling. */
  tallPhone: { width: 390, height: 1700 },
  tablet: { width: 1180, height: 820 },
  portraitTablet: { width: 820, height: 1180 },
  smallHeadset: { width: 640, height: 360 },
  headset: { width: 854, height: 480 },
  largeHeadset: { width: 1280, height: 720 }
}

export type DeviceName = keyof typeof VIEWPORTS
