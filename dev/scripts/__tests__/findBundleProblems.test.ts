import {
  AR_ADAPTER_SOURCE,
  findBundleProblems,
  MAX_BUNDLE_BYTES
} from '@dev/scripts/findBundleProblems'

const VALID_BUNDLE = {
  sizeBytes: MAX_BUNDLE_BYTES,
  sources: [AR_ADAPTER_SOURCE, '/node_modules/library/dev/index.js']
}

it('accepts a production bundle at the size limit', () => {
  expect(findBundleProblems(VALID_BUNDLE)).toEqual([])
})

it.each([
  ['exceeds', { sizeBytes: MAX_BUNDLE_BYTES + 1 }],
  ['lacks', { sources: [] }],
  ['contains /dev/index.tsx', { sources: [AR_ADAPTER_SOURCE, '/dev/index.tsx'] }]
])('reports "%s"', (expectedText, fields) => {
  expect(findBundleProblems({ ...VALID_BUNDLE, ...fields })).toEqual([
    expect.stringContaining(expectedText)
  ])
})
