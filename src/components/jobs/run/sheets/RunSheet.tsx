import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/core/Sheet'
import { HandOffSheet } from '@/components/handoffs/HandOffSheet'
import { BriefingContent } from '@/components/jobs/run/BriefingContent'
import { ThreadSheet } from '@/components/messages/ThreadSheet'
import type { JobRun } from '@/lib/jobs/run/useJobRun'

import { EvidenceSheet } from './EvidenceSheet'
import { HoldersSheet } from './HoldersSheet'
import { ProblemSheet } from './ProblemSheet'
import { ReadingSheet } from './ReadingSheet'
import { RunTextSheet } from './RunTextSheet'
import { TagMovedSheet } from './TagMovedSheet'

/** The open sheet. It is a sibling of the views, so that typed text survives a change of view. */
export function RunSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation(['jobRun', 'jobs'])
  const { dialog, order, closeDialog } = run
  const textActions = { note: run.addNote, skip: run.skipStep, reopen: run.reopenStep }

  switch (dialog) {
    case 'note':
    case 'skip':
    case 'reopen':
      return (
        <RunTextSheet
          run={run}
          kind={dialog}
          title={t(`${dialog}.title`, { order })}
          field={{
            label: t(`${dialog}.label`),
            placeholder: t(`${dialog}.placeholder`),
            hint: t(`${dialog}.hint`)
          }}
          submitButton={{ label: t(`${dialog}.submit`) }}
          onSubmit={({ text }) => textActions[dialog](text)}
        />
      )
    case 'briefing':
      return (
        <Sheet title={t('jobs:prerequisites.title')} onClose={closeDialog}>
          <BriefingContent work={run.work} />
        </Sheet>
      )
    case 'evidence':
      return <EvidenceSheet run={run} />
    case 'reading':
      return <ReadingSheet run={run} />
    case 'problem':
      return <ProblemSheet run={run} />
    case 'handOff':
      return (
        <HandOffSheet
          state={run.work.state}
          onOpenThread={() => run.openDialog('messages')}
          onClose={closeDialog}
        />
      )
    case 'messages':
      return <ThreadSheet run={run} />
    case 'holders':
      return <HoldersSheet run={run} />
    case 'tagMoved':
      return <TagMovedSheet run={run} />
    default:
      return null
  }
}
