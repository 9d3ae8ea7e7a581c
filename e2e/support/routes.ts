import type { TestLoginName } from '@dev/seed/testLogins'
import { groupItems } from '@domain/common/groupItems'

/** A test login, or one of the sessions that cannot open a member's screens. */
export type AccountName = TestLoginName | 'signedOut' | 'noOrganisation' | 'deactivated'

export type RouteIds = Record<
  'siteId' | 'equipmentId' | 'procedureId' | 'openJobId' | 'jobId' | 'doneJobId',
  string
>

export interface AppRoute {
  name: string
  /** `:name` stands for that key of `RouteIds`. */
  path: string
  accountName: AccountName
  /** Visible only once the screen has the data of `seedRouteData`. */
  loadedText: string
  /** False if the screen loads nothing from the server. */
  hasServerData: boolean
}

type RouteRow = [name: string, path: string, accountName: AccountName, loadedText: string]

export const PROCEDURE_TITLE = 'Quarterly pump service'
export const MESSAGE_TEXT = 'The permit is at the control room.'
const STEP_TEXT = 'Close the discharge valve'

const DATA_ROUTES: RouteRow[] = [
  ['home', '/', 'operator', PROCEDURE_TITLE],
  ['board', '/board', 'operator', PROCEDURE_TITLE],
  ['my-jobs', '/my-jobs', 'operator', PROCEDURE_TITLE],
  ['job-run', '/jobs/:jobId/run', 'operator', 'P-101'],
  ['job-summary', '/jobs/:jobId/summary', 'operator', STEP_TEXT],
  ['inbox', '/inbox', 'operator', MESSAGE_TEXT],
  ['thread', '/inbox/:jobId', 'operator', MESSAGE_TEXT],
  ['training', '/training', 'operator', PROCEDURE_TITLE],
  ['training-detail', '/training/:procedureId', 'operator', PROCEDURE_TITLE],
  ['training-steps', '/training/:procedureId/steps', 'operator', 'Step 1 of'],
  ['job-detail', '/jobs/:jobId', 'manager', STEP_TEXT],
  ['edit-job', '/jobs/:jobId/edit', 'manager', 'Priority'],
  ['history', '/history', 'manager', PROCEDURE_TITLE],
  ['job-record', '/history/:doneJobId', 'manager', 'Signed off by'],
  ['dashboard', '/dashboard', 'manager', 'Jobs completed'],
  ['site-dashboard', '/dashboard/sites/:siteId', 'manager', 'Jobs completed'],
  ['live-job', '/dashboard/jobs/:jobId', 'manager', STEP_TEXT],
  ['team-training', '/training/team', 'manager', 'Diego Ferraro'],
  ['procedures', '/procedures', 'expert', PROCEDURE_TITLE],
  ['procedure-detail', '/procedures/:procedureId', 'expert', STEP_TEXT],
  ['editor', '/procedures/:procedureId/editor', 'expert', PROCEDURE_TITLE],
  ['equipment', '/equipment', 'expert', 'Feed pump'],
  ['equipment-detail', '/equipment/:equipmentId', 'expert', PROCEDURE_TITLE],
  ['mapping', '/equipment/:equipmentId/map', 'expert', 'P-101'],
  ['realign', '/equipment/:equipmentId/realign', 'expert', 'P-101'],
  ['team', '/team', 'admin', 'Callum Reid'],
  // Last for its account, because leaving a run needs a confirmation.
  ['training-run', '/training/:procedureId/run', 'admin', 'Step 1 of']
]

const STATIC_ROUTES: RouteRow[] = [
  ['scan', '/scan', 'operator', 'Scan'],
  ['settings', '/settings', 'operator', 'Read steps aloud'],
  ['sync', '/settings/sync', 'operator', 'Sync'],
  ['hands-free', '/hands-free', 'operator', 'Hands-free'],
  ['new-job', '/jobs/new', 'manager', 'Priority'],
  ['not-found', '/no-such-page', 'manager', 'This page does not exist'],
  ['sign-in', '/sign-in', 'signedOut', 'Password'],
  ['sign-up', '/sign-up', 'signedOut', 'Password'],
  ['reset-password', '/reset-password', 'signedOut', 'Reset'],
  ['welcome', '/welcome', 'noOrganisation', 'Join'],
  ['deactivated', '/deactivated', 'deactivated', 'deactivated']
]

function createRoutes(rows: RouteRow[], hasServerData: boolean): AppRoute[] {
  return rows.map(([name, path, accountName, loadedText]) => ({
    name,
    path,
    accountName,
    loadedText,
    hasServerData
  }))
}

/** Every route in `src/app`. */
export const ROUTES = [...createRoutes(DATA_ROUTES, true), ...createRoutes(STATIC_ROUTES, false)]

export const ROUTES_BY_ACCOUNT = groupItems(ROUTES, (route) => route.accountName)

export function getRoutePath({ path }: AppRoute, ids: RouteIds): string {
  return path.replace(/:(\w+)/g, (_segment, name: keyof RouteIds) => ids[name])
}
