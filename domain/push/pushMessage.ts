import Joi from 'joi'

import { idSchema, VALIDATION_OPTIONS } from '@domain/common/schemas'
import type { Language, User } from '@domain/team/types'

import {
  PUSH_SCREENS,
  type PushData,
  type PushKind,
  type PushMessage,
  type PushNotification
} from './types'

type FormatBody = (actorName: string, previewText?: string) => string

/** The title names the job, and the body says what happened to it. */
const BODY_TEXTS: Record<Language, Record<PushKind, FormatBody>> = {
  en: {
    call_ringing: (name, stepTitle) => `${name} is calling for help with “${stepTitle}”.`,
    call_missed: (name) => `You missed a call from ${name}.`,
    message_posted: (name, text) => `${name}: ${text}`,
    photo_posted: (name) => `${name} sent a photo.`,
    question_posted: (name) => `${name} has a question for an expert.`,
    handoff_offered: (name) => `${name} wants to hand steps to you.`,
    handoff_accepted: (name) => `${name} accepted your hand-off.`,
    handoff_declined: (name) => `${name} declined your hand-off. The steps are still yours.`,
    handoff_withdrawn: () => 'The hand-off offer was withdrawn.',
    handoff_expired: () => 'Your hand-off expired. The steps are still yours.',
    handoff_ended: () => 'The hand-off offer ended because the job changed.',
    job_assigned: (name) => `${name} assigned this job to you.`,
    job_urgent: (name) => `Urgent job from ${name}.`,
    job_cancelled: (name) => `${name} cancelled this job.`,
    steps_assigned: (name) => `${name} assigned steps to you.`,
    steps_removed: (name) => `${name} reassigned steps that you held.`,
    problem_reported: (name) => `${name} reported a problem.`,
    work_not_applied: (name) => `Work by ${name} was not applied. It is kept in the job history.`
  },
  es: {
    call_ringing: (name, stepTitle) => `${name} llama para pedir ayuda con «${stepTitle}».`,
    call_missed: (name) => `Tienes una llamada perdida de ${name}.`,
    message_posted: (name, text) => `${name}: ${text}`,
    photo_posted: (name) => `${name} ha enviado una foto.`,
    question_posted: (name) => `${name} tiene una pregunta para un experto.`,
    handoff_offered: (name) => `${name} quiere traspasarte pasos.`,
    handoff_accepted: (name) => `${name} ha aceptado tu traspaso.`,
    handoff_declined: (name) => `${name} ha rechazado tu traspaso. Los pasos siguen siendo tuyos.`,
    handoff_withdrawn: () => 'Se ha retirado la oferta de traspaso.',
    handoff_expired: () => 'Tu traspaso ha caducado. Los pasos siguen siendo tuyos.',
    handoff_ended: () => 'La oferta de traspaso ha terminado porque el trabajo ha cambiado.',
    job_assigned: (name) => `${name} te ha asignado este trabajo.`,
    job_urgent: (name) => `Trabajo urgente de parte de ${name}.`,
    job_cancelled: (name) => `${name} ha cancelado este trabajo.`,
    steps_assigned: (name) => `${name} te ha asignado pasos.`,
    steps_removed: (name) => `${name} ha reasignado pasos que tenías.`,
    problem_reported: (name) => `${name} ha informado de un problema.`,
    work_not_applied: (name) =>
      `No se ha aplicado lo que registró ${name}. Se conserva en el historial.`
  }
}

const pushDataSchema = Joi.object<PushData>({
  kind: Joi.valid(...Object.keys(BODY_TEXTS.en)),
  screen: Joi.valid(...PUSH_SCREENS),
  jobId: idSchema,
  recipientId: idSchema
}).prefs({ stripUnknown: true })

export function createPushMessage(
  { kind, params, target }: PushNotification,
  recipient: Pick<User, 'id' | 'language'>
): PushMessage {
  return {
    title: params.jobLabel,
    body: BODY_TEXTS[recipient.language][kind](params.actorName, params.previewText),
    data: { ...target, kind, recipientId: recipient.id }
  }
}

/** Ignores the keys that the operating system adds. Returns null for an unknown payload. */
export function parsePushData(payload: unknown): PushData | null {
  const result = pushDataSchema.validate(payload, VALIDATION_OPTIONS)
  return result.error ? null : result.value
}

/** Each user has an Android channel, so that deleting it blocks that user's pushes on a device. */
export function getAndroidChannelId(userId: string): string {
  return `user-${userId}`
}
