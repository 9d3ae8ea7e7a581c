import auth from './en/auth.json'
import calls from './en/calls.json'
import common from './en/common.json'
import dashboard from './en/dashboard.json'
import editor from './en/editor.json'
import equipment from './en/equipment.json'
import handoffs from './en/handoffs.json'
import handsFree from './en/handsFree.json'
import home from './en/home.json'
import jobBoard from './en/jobBoard.json'
import jobHistory from './en/jobHistory.json'
import jobRun from './en/jobRun.json'
import jobs from './en/jobs.json'
import media from './en/media.json'
import messages from './en/messages.json'
import procedures from './en/procedures.json'
import settings from './en/settings.json'
import spatial from './en/spatial.json'
import sync from './en/sync.json'
import team from './en/team.json'
import training from './en/training.json'
import viewer from './en/viewer.json'
import voice from './en/voice.json'
import authErrors from './en/errors/auth.json'
import callsErrors from './en/errors/calls.json'
import commonErrors from './en/errors/common.json'
import equipmentErrors from './en/errors/equipment.json'
import handoffsErrors from './en/errors/handoffs.json'
import jobsErrors from './en/errors/jobs.json'
import mediaErrors from './en/errors/media.json'
import proceduresErrors from './en/errors/procedures.json'
import spatialErrors from './en/errors/spatial.json'
import teamErrors from './en/errors/team.json'
import trainingErrors from './en/errors/training.json'

export const englishResources = {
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
