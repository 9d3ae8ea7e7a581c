import { render, screen, setupAllComponents } from 'react-native-css-interop/test'

import { compileNativeCss } from '@/__tests__/support/compileNativeCss'
import { Text } from '@/components/core/Text'
import { FONT_FAMILIES } from '@/lib/theme/tokens'

beforeAll(setupAllComponents)

it.each([
  ['body', FONT_FAMILIES.sans],
  ['mono', FONT_FAMILIES.mono]
])('uses the bundled font for %s text on a device', async (variant, fontFamily) => {
  render(<Text variant={variant}>P-101</Text>, { css: await compileNativeCss() })

  expect(screen.getByText('P-101')).toHaveStyle({ fontFamily })
})
