import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet, type MenuAction } from '@/components/core/ActionSheet'
import { EVIDENCE_ICONS } from '@/components/jobs/run/evidenceIcons'
import { showError } from '@/lib/feedback/toast'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { getEvidenceLimitRejection } from '@domain/jobs/permissions'
import type { EvidenceKind } from '@domain/jobs/types'
import { VIDEO_MAX_DURATION_SEC } from '@domain/media/limits'

export function EvidenceSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation(['jobRun', 'errors'])

  function createAction(kind: EvidenceKind, onPress: () => void): MenuAction {
    const necessity = run.step.evidenceRequired === kind ? 'required' : 'optional'
    const rejection = getEvidenceLimitRejection(run.step, kind)
    return {
      label: t(`evidence.${kind}.label`),
      description: t(`evidence.${kind}.${necessity}`, { limitSec: VIDEO_MAX_DURATION_SEC }),
      disabledReason: rejection ? t(`errors:jobs.${rejection}`) : undefined,
      icon: EVIDENCE_ICONS[kind],
      onPress
    }
  }

  function startPhoto(): void {
    if (run.isArRunning) run.openDialog('shutter')
    else run.addPhoto().catch(showError)
  }

  const actions = [
    createAction('photo', startPhoto),
    createAction('video', () => run.addVideo().catch(showError)),
    createAction('note', () => run.openDialog('note'))
  ]
  return <ActionSheet title={t('evidence.add')} actions={actions} onClose={run.closeDialog} />
}
