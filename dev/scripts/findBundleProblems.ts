export const MAX_BUNDLE_BYTES = 10_000_000
export const AR_ADAPTER_SOURCE = '/src/adapters/viro/ViroArCamera.tsx'

export interface Bundle {
  sizeBytes: number
  /** The `sources` of its source map, which start at the project's root. */
  sources: string[]
}

export function findBundleProblems({ sizeBytes, sources }: Bundle): string[] {
  const problems = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `contains ${source}`)
  if (!sources.includes(AR_ADAPTER_SOURCE)) problems.push(`lacks ${AR_ADAPTER_SOURCE}`)
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(`sizeBytes (${sizeBytes}) exceeds ${MAX_BUNDLE_BYTES}`)
  }
  return problems
}
