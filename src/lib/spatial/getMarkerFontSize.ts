/** How many digits fit across a disc at a font size equal to its radius. */
const MAX_FULL_SIZE_LENGTH = 2.3

/** Up to two digits in the smallest disc get 18, the minimum for a head-mounted display. */
export function getMarkerFontSize(label: string, discRadius: number): number {
  return discRadius * Math.min(1, MAX_FULL_SIZE_LENGTH / label.length)
}
