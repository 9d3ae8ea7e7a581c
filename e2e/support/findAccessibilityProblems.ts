import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

const MIN_TOUCH_TARGET_SIZE = 48
const FAILING_IMPACTS = ['serious', 'critical']
const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem', 'slider']
const CONTROL_SELECTOR = ['button', 'a[href]', 'input', 'textarea']
  .concat(CONTROL_ROLES.map((role) => `[role=${role}]`))
  .join()

/** A native scroll view needs no focusable child: VoiceOver and TalkBack scroll it themselves. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable']

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode skips only cross-origin frames, and saves opening a page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)
        return `${id}: ${element} ${failureSummary.replace(/\s+/g, ' ')}`
      })
    )
}

async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .map((element) => {
          const { width, height } = element.getBoundingClientRect()
          const name = element.ariaLabel ?? element.textContent
          return { name, width: Math.round(width), height: Math.round(height) }
        })
    )
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_SIZE)
    .map(({ name, width, height }) => `touch-target: "${name}" is ${width} × ${height}`)
}

/** Describes each serious or critical axe violation and each undersized touch target. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTouchTargets(page))]
}
