import { createLocalDraft } from '@/lib/procedures/drafts/localDraft'
import { summarizeProcedure, summarizePublishedVersion } from '@/lib/procedures/procedureSummary'
import { createEmptyDraft } from '@domain/procedures/draft'

const PUBLISHED_PROCEDURE = {
  title: 'Server title',
  version: 1,
  draftRevision: 3,
  publishedDraftRevision: 3
}

function createLocalCopy(saveId: string | null) {
  return createLocalDraft({
    procedureId: 'procedure',
    equipmentId: 'pump',
    draft: createEmptyDraft('Local title'),
    baseRevision: 3,
    saveId
  })
}

it.each([
  ['the published revision', {}, false],
  ['a later revision', { draftRevision: 4 }, true],
  ['a draft that was never published', { version: 0, publishedDraftRevision: null }, false]
])('derives hasUnpublishedChanges for %s', (_, fields, expectedValue) => {
  expect(summarizeProcedure({ ...PUBLISHED_PROCEDURE, ...fields }).hasUnpublishedChanges).toBe(
    expectedValue
  )
})

it('applies the edits of an unsent local copy', () => {
  expect(summarizeProcedure(PUBLISHED_PROCEDURE, createLocalCopy('save'))).toMatchObject({
    title: 'Local title',
    isUnsent: true,
    hasUnpublishedChanges: true
  })
})

it('ignores a synced local copy', () => {
  expect(summarizeProcedure(PUBLISHED_PROCEDURE, createLocalCopy(null))).toMatchObject({
    title: 'Server title',
    isUnsent: false
  })
})

it('describes the published version of a procedure whose draft has changed', () => {
  const publishedSummary = { title: 'Published title', stepCount: 9 }

  expect(summarizePublishedVersion({ ...PUBLISHED_PROCEDURE, publishedSummary })).toMatchObject(
    publishedSummary
  )
})
