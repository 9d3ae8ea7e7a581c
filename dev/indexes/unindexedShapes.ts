/**
 * Queries with only `==` and `in` filters, which Firestore serves by merging single-field indexes.
 * They are listed because the emulator reports `a == 1, b == 2` and `a == 1, order by b` alike.
 */
export const EQUALITY_SHAPES = [
  'equipment(isTagMoved, orgId)',
  'events(event.type, orgId, status)',
  'events(orgId, status)',
  'evidence(jobId, kind, orgId, rejectionReason)',
  'evidence(jobId, orgId)',
  'helpCalls(jobId, orgId)',
  'helpCalls(orgId, status)',
  'invites(email, orgId)',
  'jobs(equipmentId, orgId, status)',
  'jobs(orgId, siteId, status)',
  'jobs(orgId, status)',
  'procedures(equipmentId, orgId, status)',
  'procedures(orgId, status)',
  'threads(jobId, orgId, userId)',
  'trainingAssignments(isLatest, orgId, procedureId, userId)',
  'trainingAssignments(isLatest, procedureId, userId)',
  'trainingAssignments(status, userId)',
  'users(active, isAwaitingRole, orgId)',
  'users(active, orgId)',
  'users(email, orgId)'
]

/** Queries that only test code makes. */
export const TEST_SHAPES = ['jobs(assigneeIds contains, status)', 'pushRequests(kind, orgId)']
