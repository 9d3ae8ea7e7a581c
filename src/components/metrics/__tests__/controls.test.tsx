import { fireEvent, screen } from '@testing-library/react-native'

import { getButton, pressButton, pressControl } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { MetricChart } from '@/components/metrics/charts/MetricChart'
import { PeriodControl } from '@/components/metrics/overview/PeriodControl'
import { usePeriodStore } from '@/lib/metrics/periodStore'
import { resolvePeriod } from '@domain/metrics/period'
import { createReport } from '@domain/metrics/report'

const TIME_ZONE = 'Europe/London'
const NOW_MS = Date.UTC(2027, 0, 8, 12)

describe('MetricChart', () => {
  const createDocument = (date, totals) => ({ days: [{ date, timeZone: TIME_ZONE, totals }] })
  const report = createReport(
    [
      createDocument('2027-01-07', { firstTimeRightJobCount: 1, skipOnlyJobCount: 3 }),
      createDocument('2027-01-08', { firstTimeRightJobCount: 6 })
    ],
    resolvePeriod({ type: 'rolling', dayCount: 7 }, [TIME_ZONE], NOW_MS)
  )

  async function renderChart() {
    await renderWithServices(<MetricChart name="firstTimeRight" report={report} />)
    fireEvent(screen.getByTestId('plot'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 140 } }
    })
    return screen.getByRole('adjustable')
  }

  it("shows a day's value after a tap on its bar", async () => {
    const chart = await renderChart()
    const sixthBarX = 220

    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: sixthBarX } })

    expect(screen.getByText('25%')).toBeOnTheScreen()
  })

  it("selects the first day on a screen reader's increment action", async () => {
    const chart = await renderChart()

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

    expect(chart).toHaveAccessibilityValue({ text: /2 Jan: No data/ })
  })

  it('shows "No data" for a period without assignments', async () => {
    await renderWithServices(<MetricChart name="trainingCompletion" report={report} />)

    expect(screen.getByText('No data')).toBeOnTheScreen()
  })
})

describe('a custom period', () => {
  async function openCustomPeriod(range) {
    const period = resolvePeriod({ type: 'custom', range }, [TIME_ZONE], NOW_MS)
    await renderWithServices(<PeriodControl period={period} />)
    await pressControl('radio', 'Custom')
  }

  it('can have 92 days', async () => {
    const range = { from: '2026-10-01', to: '2026-12-31' }
    await openCustomPeriod(range)

    await pressButton('Show figures')

    expect(usePeriodStore.getState().selection).toEqual({ type: 'custom', range })
  })

  it('is refused with its limit at 93 days', async () => {
    await openCustomPeriod({ from: '2026-10-01', to: '2027-01-01' })

    expect(screen.getByText('93 days chosen. The limit is 92 days.')).toBeOnTheScreen()
    expect(getButton('Show figures')).toBeDisabled()
  })
})
