import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn'

import { compileNativeCss } from './support/compileNativeCss'

/** These take effect in `mergeClasses`, which removes the size that they override. */
const RESET_CLASSES = ['h-auto', 'w-auto']

/** Skips single words, because Tailwind also extracts "grid" or "filter" from code and comments. */
function findUnsupportedClasses(css: string): string[] {
  return Object.entries(cssToReactNativeRuntime(css).rules ?? {})
    .filter(([className, rule]) => className.includes('-') && rule.warnings?.length)
    .map(([className]) => className)
    .filter((className) => !RESET_CLASSES.includes(className))
}

it('detects a class that only a browser supports', () => {
  expect(findUnsupportedClasses('.web-only { width: fit-content }')).toEqual(['web-only'])
})

it('uses only classes that NativeWind supports on a device', async () => {
  expect(findUnsupportedClasses(await compileNativeCss())).toEqual([])
})
