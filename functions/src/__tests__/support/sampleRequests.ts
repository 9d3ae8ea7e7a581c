import { createMarkerFixture, createStrokeFixture } from '@domain/calls/__tests__/fixtures'

const MEDIA_KEY = 'org/user/evidence/file.jpg'
const JOB_DETAILS = { priority: 'normal', dueSiteTime: '2027-01-08T09:00', note: 'Note' }

/** A well-formed request for each callable, with no null value and no empty array. */
export const SAMPLE_REQUESTS = {
  acceptHandoff: { handoffId: 'handoff' },
  acceptJob: { jobId: 'job' },
  answerHelpCall: { callId: 'call' },
  appendAnnotations: {
    callId: 'call',
    annotations: [createStrokeFixture({ frameId: 'frame' }), createMarkerFixture()],
    removedIds: ['marker-1']
  },
  assignJob: { jobId: 'job', assigneeId: 'user' },
  assignTraining: {
    requestId: 'request',
    procedureId: 'procedure',
    userIds: ['user'],
    dueDate: '2027-01-08',
    passScore: 80
  },
  cancelJob: { jobId: 'job', reason: 'Duplicate' },
  confirmUpload: { key: MEDIA_KEY },
  createInvite: { inviteId: 'invite', email: 'ana@example.com', roles: ['operator'] },
  createJob: { jobId: 'job', procedureId: 'procedure', assigneeId: 'user', ...JOB_DETAILS },
  createOrganisation: { displayName: 'Ana', orgName: 'Waterworks', language: 'en' },
  declineHandoff: { handoffId: 'handoff' },
  declineHelpCall: { callId: 'call' },
  deleteAccount: {},
  deleteUpload: { key: MEDIA_KEY },
  dismissJobAttention: { jobId: 'job', reason: 'problem_reported' },
  duplicateProcedure: {
    sourceProcedureId: 'source',
    procedureId: 'procedure',
    equipmentId: 'equipment',
    title: 'Copy'
  },
  findDeletedAccounts: { userIds: ['user'] },
  getServerTime: {},
  joinOrganisation: { displayName: 'Ana', code: 'K7MQ2XRD', language: 'en' },
  leaveHelpCall: { callId: 'call' },
  offerHandoff: {
    handoffId: 'handoff',
    jobId: 'job',
    toId: 'user',
    fromOrder: 1,
    toOrder: 2,
    note: 'Note'
  },
  publishProcedure: { procedureId: 'procedure', expectedDraftRevision: 1, changeNote: 'Note' },
  reassignSteps: { jobId: 'job', assigneeId: 'user', stepIds: ['step'] },
  registerPushToken: { token: 'token', platform: 'ios' },
  rejoinHelpCall: { callId: 'call' },
  renewHelpCall: { callId: 'call' },
  replaceInviteCode: {},
  reportTagMoved: { equipmentId: 'equipment' },
  revokeInvite: { inviteId: 'invite' },
  saveEquipment: {
    equipmentId: 'equipment',
    siteId: 'site',
    name: 'Feed pump',
    model: 'X1',
    tagCode: 'P-101',
    tagLocation: 'Starter box'
  },
  saveSite: { siteId: 'site', name: 'North plant', timeZone: 'Europe/London', lat: 51, lng: 0 },
  saveSpatialMap: { id: 'map', equipmentId: 'equipment', fileKey: MEDIA_KEY, coverage: 70 },
  saveTagPose: {
    equipmentId: 'equipment',
    tagPose: { position: { x: 0, y: 0, z: 0 }, rotation: { x: 0, y: 0, z: 0, w: 1 } }
  },
  sendMessage: {
    messageId: 'message',
    jobId: 'job',
    text: 'Hello',
    mediaKey: MEDIA_KEY,
    isForExperts: false
  },
  setProcedureArchived: { procedureId: 'procedure', isArchived: true },
  setUserActive: { userId: 'user', active: false },
  setUserRoles: { userId: 'user', roles: ['operator'] },
  signDownloads: { keys: [MEDIA_KEY] },
  signUpload: { key: MEDIA_KEY, sizeBytes: 1 },
  startHelpCall: { callId: 'call', jobId: 'job', stepOrder: 1 },
  submitJobEvents: {
    jobId: 'job',
    events: [{ id: 'event', type: 'jobPaused', occurredAt: 1, seenRevision: 1 }]
  },
  transferProcedure: { procedureId: 'procedure', authorId: 'user' },
  unregisterPushToken: { token: 'token' },
  updateJob: { jobId: 'job', ...JOB_DETAILS },
  watchHelpCall: { callId: 'call' },
  withdrawHandoff: { handoffId: 'handoff' },
  withdrawTraining: { assignmentId: 'assignment' }
}
