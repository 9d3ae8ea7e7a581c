import { screen } from '@testing-library/react-native'
import { useIsFocused } from 'expo-router'

import { advanceTime, getButton, pressButton } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { AttentionPanel } from '@/components/metrics/overview/AttentionPanel'
import { PeoplePanel } from '@/components/metrics/overview/PeoplePanel'
import { SitesSection } from '@/components/metrics/overview/SitesSection'
import { MAX_MAP_SITE_COUNT } from '@/lib/metrics/siteLists'
import { createOpenJobRecord, ORG_ID } from '@domain/jobs/__tests__/fixtures'
import { resolvePeriod } from '@domain/metrics/period'

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }))
jest.mock('firebase/firestore', () => jest.requireActual('@/__tests__/support/fakeFirestore'))

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true))

async function waitForDependentQueries() {
  await advanceTime()
  await advanceTime()
  await advanceTime()
}

async function renderWithDocuments(element, documentsByCollection) {
  const entries = Object.entries(documentsByCollection).flatMap(([collectionPath, documents]) =>
    documents.map((fields, index) => [
      `${collectionPath}/${fields.id ?? index}`,
      { orgId: ORG_ID, ...fields }
    ])
  )
  const services = { firestore: Object.fromEntries(entries) }
  await renderWithServices(element, { services, engine: {} })
  await waitForDependentQueries()
}

describe('PeoplePanel', () => {
  const period = resolvePeriod({ type: 'rolling', dayCount: 30 }, ['UTC'], Date.UTC(2027, 0, 8))

  function createMonth(userName, date) {
    const month = date.slice(0, 7)
    const days = [{ date, timeZone: 'UTC', totals: { firstTimeRightJobCount: 1 } }]
    return { siteId: null, userId: userName, userName, month, periodKeys: [month, date], days }
  }

  const createTeam = (length) =>
    Array.from({ length }, (_, index) => createMonth(`Worker ${index}`, '2027-01-04'))
  const renderPanel = (personMetrics) =>
    renderWithDocuments(<PeoplePanel siteId={undefined} period={period} />, { personMetrics })
  const countRows = () => screen.getAllByText(/^Worker/).length

  it('adds the months of a person', async () => {
    await renderPanel([createMonth('Ana', '2026-12-20'), createMonth('Ana', '2027-01-04')])

    expect(getButton(/^Ana, Jobs: 2,/)).toBeOnTheScreen()
  })

  it('says that it shows only some of a large team', async () => {
    await renderPanel(createTeam(11))

    expect(countRows()).toBe(10)
    expect(screen.getByText('Only the most active are shown')).toBeOnTheScreen()
  })

  it('loads more people than one query can name', async () => {
    await renderPanel(createTeam(31))

    await pressButton('Show more')
    await waitForDependentQueries()

    expect(countRows()).toBe(31)
  })
})

describe('SitesSection', () => {
  const createSite = (id) => ({ id, name: id, lat: null, lng: null, activeJobCount: 0 })
  const sites = Array.from({ length: MAX_MAP_SITE_COUNT + 1 }, (_, index) =>
    createSite(`Works ${index}`)
  )

  it('says that the map omits sites', async () => {
    await renderWithDocuments(<SitesSection sites={sites} openCalls={[]} />, {})

    expect(screen.getByText('The 12 sites with the most active jobs')).toBeOnTheScreen()
  })

  it('loads a site with a call that is not among the busiest', async () => {
    const openCalls = [{ siteId: 'Quarry', status: 'active' }]

    await renderWithDocuments(<SitesSection sites={sites} openCalls={openCalls} />, {
      siteMetrics: [createSite('Quarry')]
    })

    expect(getButton(/Quarry/)).toHaveTextContent(/Live call/)
  })

  it('counts an overdue job as soon as "Needs attention" lists it', async () => {
    const dueAt = Date.now() + 10_000
    const job = { ...createOpenJobRecord().job, siteId: 'Works 0', dueAt, dueSortAt: dueAt }
    const createPanels = () => (
      <>
        <AttentionPanel siteId={undefined} nowMs={Date.now()} />
        <SitesSection sites={sites} openCalls={[]} />
      </>
    )
    await renderWithDocuments(createPanels(), { jobs: [job] })
    await advanceTime(11_000)

    screen.rerender(createPanels())
    await waitForDependentQueries()

    expect(getButton(/Works 0/)).toHaveTextContent(/1 overdue/)
  })

  it('counts a job that becomes overdue while the screen is open', async () => {
    const jobs = [{ siteId: 'Works 0', status: 'open', dueSortAt: Date.now() + 20_000 }]
    await renderWithDocuments(<SitesSection sites={sites} openCalls={[]} />, { jobs })
    expect(screen.queryByText('1 overdue')).toBeNull()

    await advanceTime(31_000)

    expect(screen.getByText('1 overdue')).toBeOnTheScreen()
  })

  it('sends no count query while another screen covers it', async () => {
    jest.mocked(useIsFocused).mockReturnValue(false)
    const jobs = [{ siteId: 'Works 0', status: 'open', dueSortAt: Date.now() + 20_000 }]
    await renderWithDocuments(<SitesSection sites={sites} openCalls={[]} />, { jobs })

    await advanceTime(31_000)

    expect(screen.queryByText('1 overdue')).toBeNull()
  })
})
