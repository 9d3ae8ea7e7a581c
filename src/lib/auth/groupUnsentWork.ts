import type { SyncState } from '@/state/syncStore'

export interface UnsentWork {
  /** The id of the job, draft or equipment. */
  ownerId: string
  title: string
  changeCount: number
  fileCount: number
}

export function groupUnsentWork({
  outboxEntries,
  uploads
}: Pick<SyncState, 'outboxEntries' | 'uploads'>): UnsentWork[] {
  const groups = new Map<string, UnsentWork>()

  function getOrCreateGroup(ownerId: string, title: string): UnsentWork {
    const group = groups.get(ownerId) ?? { ownerId, title, changeCount: 0, fileCount: 0 }
    groups.set(ownerId, group)
    return group
  }

  for (const { streamId, title } of outboxEntries)
    getOrCreateGroup(streamId, title).changeCount += 1
  for (const { ownerId, title } of uploads) getOrCreateGroup(ownerId, title).fileCount += 1
  return [...groups.values()]
}
