import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from '@/components/core/Notice'
import { OfflineBanner } from '@/components/core/OfflineBanner'
import { ArchivedNotice } from '@/components/procedures/editor/ArchivedNotice'
import { type EditorStore, useEditorState } from '@/lib/procedures/editor/editorStore'
import { useDraftStatus } from '@/lib/procedures/editor/useDraftStatus'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import type { PublishProblem } from '@domain/procedures/findPublishProblems'

function isUnconfirmedAnchor({ code }: PublishProblem): boolean {
  return code === 'procedures.step_anchor_unconfirmed'
}

function CopiedAnchorsNotice({
  session: { store, dispatch }
}: {
  session: EditorSession
}): ReactNode {
  const { t } = useTranslation('editor', { keyPrefix: 'list' })
  const count = useEditorState(
    store,
    ({ draft }) => draft.steps.filter((step) => !step.isAnchorConfirmed).length
  )
  const hasBlockedPublish = useEditorState(store, (state) =>
    state.stepProblems.some(isUnconfirmedAnchor)
  )
  if (count === 0) return null

  return (
    <Notice
      tone={hasBlockedPublish ? 'danger' : 'info'}
      title={t('copiedPins', { count })}
      message={t('copiedPinsMessage')}
      action={{ label: t('confirmAll'), onPress: () => dispatch({ type: 'confirmAllAnchors' }) }}
      className="mb-2"
    />
  )
}

function PublishProblemNotice({ store }: { store: EditorStore }): ReactNode {
  const { t } = useTranslation(['editor', 'errors'])
  const problems = useEditorState(store, ({ stepProblems }) =>
    stepProblems.filter((problem) => !isUnconfirmedAnchor(problem))
  )
  const [problem] = problems
  if (!problem) return null

  if (problems.length === 1 && problem.code === 'procedures.step_anchor_missing') {
    const title = t('list.placeBeforePublishing', { order: problem.params.order })
    return <Notice tone="danger" title={title} className="mb-2" />
  }
  return (
    <Notice
      tone="danger"
      title={t('list.fixBeforePublishing', {
        count: new Set(problems.map(({ stepId }) => stepId)).size
      })}
      message={t(problem.code, { ns: 'errors', replace: problem.params })}
      className="mb-2"
    />
  )
}

export function StepListNotices({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation(['editor', 'common'])
  const { publishStatus, saveStatus } = useDraftStatus(session)

  return (
    <View className="px-3">
      <OfflineBanner className="mb-2" />
      {saveStatus === 'failed' && (
        <Notice
          tone="danger"
          title={t('saveFailed')}
          action={{ label: t('common:retry'), onPress: session.saveDraft }}
          className="mb-2"
        />
      )}
      {publishStatus === 'archived' && <ArchivedNotice session={session} className="mb-2" />}
      <CopiedAnchorsNotice session={session} />
      <PublishProblemNotice store={session.store} />
    </View>
  )
}
