import { randomUUID } from 'expo-crypto'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { showToast } from '@/lib/feedback/toast'
import type { SheetField } from '@/lib/procedures/drafts/editorInput'
import { useDraftRepository } from '@/lib/procedures/drafts/useDrafts'
import { PREREQUISITE_CATEGORIES } from '@domain/procedures/types'

import type { EditorStore } from './editorStore'
import { reportUnchangedDraft } from './reportUnchangedDraft'
import type { EditorSession } from './useEditorSession'

export const EDITOR_PANES = ['list', 'form', 'scene'] as const
export type EditorPane = (typeof EDITOR_PANES)[number]
export type EditorSheetName = 'rename' | 'prerequisites' | 'paste' | 'preview' | 'publish'

const SHEET_FIELDS: Record<EditorSheetName, readonly SheetField[]> = {
  rename: ['title'],
  prerequisites: PREREQUISITE_CATEGORIES,
  paste: ['pastedSteps'],
  preview: [],
  publish: ['changeNote']
}
/** The publish sheet opens only after the draft is validated. */
const RESTORABLE_SHEET_NAMES: EditorSheetName[] = ['rename', 'prerequisites', 'paste']

/** The active pane, sheet and field of the touch view. */
export interface TouchNavigation {
  /** The pane that a phone shows; a tablet shows all three. */
  pane: EditorPane
  sheetName: EditorSheetName | null
  /** The step whose title field takes the focus when it appears. */
  newStepId: string | null
  showPane(pane: EditorPane): void
  openSheet(sheetName: EditorSheetName): void
  /** Discards the sheet's texts. */
  closeSheet(): void
  /** Keeps the sheet's texts for the next time that it opens. */
  hideSheet(): void
  /** Keeps its identity, for the memoised rows. */
  openStep(stepId: string): void
  addStep(): void
  /** Opens the publish sheet, or else shows what is invalid. */
  requestPublish(): void
}

function findInterruptedSheet(store: EditorStore): EditorSheetName | null {
  const { sheetTexts } = store.getState()
  const hasText = (field: SheetField): boolean => sheetTexts[field] !== undefined
  return RESTORABLE_SHEET_NAMES.find((name) => SHEET_FIELDS[name].some(hasText)) ?? null
}

export function useTouchNavigation({ store, procedure, dispatch }: EditorSession): TouchNavigation {
  const { t } = useTranslation(['editor', 'errors'])
  const repository = useDraftRepository()
  const [pane, setPane] = useState<EditorPane>('list')
  const [sheetName, setSheetName] = useState(() => findInterruptedSheet(store))
  const [newStepId, setNewStepId] = useState<string | null>(null)

  const openStep = useCallback(
    (stepId: string) => {
      store.applyCommand({ type: 'selectStep', stepId })
      setNewStepId(null)
      setPane('form')
    },
    [store]
  )

  function showPane(nextPane: EditorPane): void {
    Keyboard.dismiss()
    setNewStepId(null)
    setPane(nextPane)
  }

  function openSheet(nextSheetName: EditorSheetName): void {
    Keyboard.dismiss()
    setSheetName(nextSheetName)
  }

  function addStep(): void {
    const stepId = randomUUID()
    void dispatch({ type: 'appendStep', newStepId: stepId })
    setNewStepId(stepId)
    setPane('form')
  }

  function requestPublish(): void {
    if (reportUnchangedDraft({ store, procedure }, repository)) return
    const [problem] = store.validateDraft()
    if (!problem) return openSheet('publish')
    showPane('list')
    if (problem.stepId) return
    showToast({
      type: 'danger',
      message: t(problem.code, { ns: 'errors', replace: problem.params })
    })
  }

  function closeSheet(): void {
    const fields = sheetName ? SHEET_FIELDS[sheetName] : []
    for (const field of fields) store.setSheetTexts({ [field]: undefined })
    setSheetName(null)
  }

  return {
    pane,
    sheetName,
    newStepId,
    showPane,
    openSheet,
    closeSheet,
    hideSheet: () => setSheetName(null),
    openStep,
    addStep,
    requestPublish
  }
}
