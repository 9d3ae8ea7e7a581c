import { Platform } from 'react-native'
import postcss from 'postcss'
import tailwind from 'tailwindcss'

/** Returns the app's stylesheet as Metro generates it for the platform under test. */
export async function compileNativeCss() {
  process.env.NATIVEWIND_OS = Platform.OS
  const config = jest.requireActual('../../../tailwind.config').default
  const { css } = await postcss(tailwind(config)).process('@tailwind utilities', {
    from: undefined
  })
  return css
}
