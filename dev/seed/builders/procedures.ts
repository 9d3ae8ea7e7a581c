import { randomUUID } from 'node:crypto'

import type { PartName } from '@dev/pumpRoom/model/layout'
import { readSeedManifest } from '@dev/seed/assets/seedAssets'
import { publishProcedureCallable } from '@domain/procedures/callables'
import { createProcedureDocument } from '@domain/procedures/createProcedureDocument'
import { createEmptyDraft, createEmptyStep, renumberSteps } from '@domain/procedures/draft'
import type { Prerequisites, Step } from '@domain/procedures/types'
import { getProcedureReference, getStepsCollection } from '@functions/procedures/references'

import { uploadImage } from './media'
import type { SeedAccount, SeedOrganisation } from './organisation'

export interface StepTemplate extends Partial<Step> {
  title: string
  /** Null leaves the step without an anchor. */
  part: PartName | null
  /** Attaches the part's close-up as step media. */
  hasPhoto?: boolean
}

export interface ProcedureTemplate {
  title: string
  prerequisites?: Prerequisites
  steps: StepTemplate[]
}

interface ProcedureOptions {
  equipmentId: string
  template: ProcedureTemplate
  author?: SeedAccount
}

async function createStep(
  organisation: SeedOrganisation,
  { part, hasPhoto = false, ...fields }: StepTemplate
): Promise<Step> {
  const step = { ...createEmptyStep(randomUUID()), ...fields }
  if (!part) return step

  const { anchor, keyframe } = readSeedManifest().parts[part]
  const mediaKey = await uploadImage(organisation, {
    uploader: organisation.members.expert,
    purpose: 'step',
    fileName: keyframe.mediaKey
  })
  const mediaKeys = hasPhoto ? [mediaKey] : []
  return { ...step, anchor, keyframe: { ...keyframe, mediaKey }, mediaKeys }
}

/** Writes a draft directly, as its author's device does; no function writes drafts. */
export async function addDraft(
  organisation: SeedOrganisation,
  { equipmentId, template, author = organisation.members.expert }: ProcedureOptions
): Promise<string> {
  const { id: orgId, server } = organisation
  const { title, prerequisites } = { ...createEmptyDraft(template.title), ...template }
  const procedureId = randomUUID()
  const steps = await Promise.all(template.steps.map((step) => createStep(organisation, step)))
  const procedure = createProcedureDocument(
    {
      id: procedureId,
      orgId,
      equipmentId,
      authorId: author.id,
      saveId: randomUUID(),
      updatedAt: server.getNowMs()
    },
    { title, prerequisites, steps }
  )

  const batch = server.firestore.batch()
  batch.create(getProcedureReference(server.firestore, procedureId), procedure)
  for (const step of renumberSteps(steps)) {
    const reference = getStepsCollection(server.firestore, procedureId).doc(step.id)
    batch.create(reference, { ...step, orgId, procedureId })
  }
  await batch.commit()
  return procedureId
}

export async function addPublishedProcedure(
  organisation: SeedOrganisation,
  { author = organisation.members.expert, ...options }: ProcedureOptions
): Promise<string> {
  const procedureId = await addDraft(organisation, { ...options, author })
  await author.callFunction(publishProcedureCallable, {
    procedureId,
    expectedDraftRevision: 1,
    changeNote: 'First version.'
  })
  return procedureId
}
