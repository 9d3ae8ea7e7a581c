import type { Page } from '@playwright/test'

/** Runs in the page. The DOM has no trace of the scaling props, so they are read from React. */
function installTextScaling(fontScale: number): void {
  const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea'
  const styleSheet = new CSSStyleSheet()
  const ruleKeys = new Set<string>()
  document.adoptedStyleSheets.push(styleSheet)

  /** A nested text inherits both props, so the search continues through the ancestors. */
  function findProp(element: Element, propName: string): unknown {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))
    let fiber = element[fiberKey]
    while (fiber && fiber.memoizedProps?.[propName] === undefined) fiber = fiber.return
    return fiber?.memoizedProps[propName]
  }

  function getRuleKey(element: Element): string {
    const maxScale = Number(findProp(element, 'maxFontSizeMultiplier') ?? Infinity)
    const isScalable = findProp(element, 'allowFontScaling') !== false
    const scale = isScalable ? Math.min(fontScale, maxScale) : 1
    const { fontSize, lineHeight } = getComputedStyle(element)
    const ruleKey = `${fontSize}/${lineHeight}/${scale}`
    if (!ruleKeys.has(ruleKey)) {
      ruleKeys.add(ruleKey)
      styleSheet.insertRule(`[data-font="${ruleKey}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`)
    }
    return ruleKey
  }

  function scaleText(): void {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)]
    for (const element of elements) element.removeAttribute('data-font')
    const elementRuleKeys = elements.map(getRuleKey)
    elements.forEach((element, index) => element.setAttribute('data-font', elementRuleKeys[index]))
  }

  new MutationObserver(scaleText).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class']
  })
}

/** Reloads the app as if the system's text size were `fontScale`, which react-native-web ignores. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(installTextScaling, fontScale)
  // `useWindowDimensions` reports a constant on the web.
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch()
    const body = (await response.text()).replace(/\bfontScale: ?1,/g, `fontScale:${fontScale},`)
    await route.fulfill({ response, body })
  })
  await page.reload()
}
