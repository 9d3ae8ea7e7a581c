import auth from './es/auth.json'
import calls from './es/calls.json'
import common from './es/common.json'
import dashboard from './es/dashboard.json'
import editor from './es/editor.json'
import equipment from './es/equipment.json'
import handoffs from './es/handoffs.json'
import handsFree from './es/handsFree.json'
import home from './es/home.json'
import jobBoard from './es/jobBoard.json'
import jobHistory from './es/jobHistory.json'
import jobRun from './es/jobRun.json'
import jobs from './es/jobs.json'
import media from './es/media.json'
import messages from './es/messages.json'
import procedures from './es/procedures.json'
import settings from './es/settings.json'
import spatial from './es/spatial.json'
import sync from './es/sync.json'
import team from './es/team.json'
import training from './es/training.json'
import viewer from './es/viewer.json'
import voice from './es/voice.json'
import authErrors from './es/errors/auth.json'
import callsErrors from './es/errors/calls.json'
import commonErrors from './es/errors/common.json'
import equipmentErrors from './es/errors/equipment.json'
import handoffsErrors from './es/errors/handoffs.json'
import jobsErrors from './es/errors/jobs.json'
import mediaErrors from './es/errors/media.json'
import proceduresErrors from './es/errors/procedures.json'
import spatialErrors from './es/errors/spatial.json'
import teamErrors from './es/errors/team.json'
import trainingErrors from './es/errors/training.json'

export const spanishResources = {
  auth,
  calls,
  common,
  dashboard,
  editor,
  equipment,
  handoffs,
  handsFree,
  home,
  jobBoard,
  jobHistory,
  jobRun,
  jobs,
  media,
  messages,
  procedures,
  settings,
  spatial,
  sync,
  team,
  training,
  viewer,
  voice,
  errors: {
    auth: authErrors,
    calls: callsErrors,
    common: commonErrors,
    equipment: equipmentErrors,
    handoffs: handoffsErrors,
    jobs: jobsErrors,
    media: mediaErrors,
    procedures: proceduresErrors,
    spatial: spatialErrors,
    team: teamErrors,
    training: trainingErrors
  }
}
