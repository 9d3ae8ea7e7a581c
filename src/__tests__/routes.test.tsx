import { act, render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { requireContext } from 'expo-router/internal/testing'
import { join } from 'node:path'
import { Dimensions } from 'react-native'
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'

import { watchSession } from '@/lib/auth/watchSession'
import { setHandsFree } from '@/lib/handsFree/handsFreeMode'
import { i18n } from '@/lib/i18n/i18n'
import { AppProviders } from '@/providers/AppProviders'
import { useSessionStore } from '@/state/sessionStore'
import { CREATED_AT, OPERATOR_ID } from '@domain/jobs/__tests__/fixtures'

import { compileNativeCss } from './support/compileNativeCss'
import { createFakeServices } from './support/createFakeServices'
import { advanceTime } from './support/interactions'
import {
  createOrganisationDocuments,
  ROUTE_PARAMS,
  storeOrganisationMedia
} from './support/organisationFixture'

jest.mock('firebase/firestore', () => jest.requireActual('./support/fakeFirestore'))
jest.mock('firebase/auth', () => ({
  onAuthStateChanged: (auth, onChange) => onChange(auth.currentUser)
}))

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } }

/** The longest chain of loads that each wait for a render: session, queues, job, map, photo. */
const RENDER_PASS_COUNT = 12

const FAILURE_TEXTS = ['crash.title', 'loadFailed', 'noAccess.title', 'notFound.title'].map((key) =>
  i18n.t(key)
)

const routes = requireContext(join(__dirname, '../app'))
const routeFiles = routes.keys().filter((file) => !/_layout|\+not-found/.test(file))

function getRoutePath(routeFile) {
  return routeFile
    .replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace(/\[(\w+)\]/g, (_segment, name) => ROUTE_PARAMS[name])
    .padStart(1, '/')
}

function getSignedInUserId(routeFile) {
  if (routeFile.includes('(auth)')) return null
  if (routeFile === './welcome.tsx') return 'without-organisation'
  return routeFile === './deactivated.tsx' ? 'deactivated' : OPERATOR_ID
}

/** Jest computes no layout, so each view that waits for its size gets that of the window. */
function reportLayouts(measuredViews) {
  const nativeEvent = { layout: { x: 0, y: 0, ...Dimensions.get('window') } }
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)
  act(() => {
    for (const view of views.filter((candidate) => !measuredViews.has(candidate))) {
      measuredViews.add(view)
      view.props.onLayout({ nativeEvent })
    }
  })
}

async function launchApp(path, userId) {
  const services = {
    ...createFakeServices(userId).services,
    firestore: createOrganisationDocuments()
  }
  await storeOrganisationMedia()
  watchSession(services)
  render(
    <AppProviders services={services}>
      <ExpoRoot context={routes} location={path} />
    </AppProviders>
  )
  const measuredViews = new Set()
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex++) {
    await advanceTime()
    reportLayouts(measuredViews)
  }
}

let css

beforeAll(async () => {
  css = await compileNativeCss()
  setupAllComponents()
})

beforeEach(() => {
  registerCSS(css)
  jest.setSystemTime(CREATED_AT)
  jest.spyOn(console, 'error').mockClear()
  jest.spyOn(console, 'warn').mockClear()
  useSessionStore.setState(useSessionStore.getInitialState())
  setHandsFree(false)
})

describe.each(Object.keys(WINDOW_SIZES))('on a %s', (deviceName) => {
  beforeEach(() => {
    Dimensions.set({ window: { ...WINDOW_SIZES[deviceName], scale: 2, fontScale: 1 } })
  })

  it.each(routeFiles)('renders %s with its data', async (routeFile) => {
    await launchApp(getRoutePath(routeFile), getSignedInUserId(routeFile))

    expect(console.error).not.toHaveBeenCalled()
    expect(console.warn).not.toHaveBeenCalled()
    expect(FAILURE_TEXTS.filter((text) => screen.queryByText(text))).toEqual([])
    expect(screen.queryByLabelText(i18n.t('loading'))).not.toBeOnTheScreen()
    expect(screen.queryAllByText(/\w/).length).toBeGreaterThan(0)
  })

  it('renders the not-found screen for an unknown path', async () => {
    await launchApp('/unknown', OPERATOR_ID)

    expect(console.error).not.toHaveBeenCalled()
    expect(screen.getByText(i18n.t('notFound.title'))).toBeOnTheScreen()
  })
})
