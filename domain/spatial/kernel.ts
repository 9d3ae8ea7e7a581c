/** The biweight kernel: 1 at a distance of 0, falling smoothly to 0 at `radius`. */
export function calculateKernelWeight(squaredDistance: number, radius: number): number {
  const falloff = 1 - squaredDistance / (radius * radius)
  return falloff > 0 ? falloff * falloff : 0
}
