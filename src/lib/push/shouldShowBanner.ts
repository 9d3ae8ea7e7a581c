import type { PushData } from '@domain/push/types'

interface BannerContext {
  /** The job whose thread is on screen. */
  visibleJobId: string | null
  isManager: boolean
}

/** False if the screen already shows the same information. */
export function shouldShowBanner(
  { kind, screen, jobId }: PushData,
  { visibleJobId, isManager }: BannerContext
): boolean {
  if (kind === 'call_ringing') return false
  // The author of the work gets a toast from their own event queue.
  if (kind === 'work_not_applied') return isManager
  return !(screen === 'inbox' && jobId === visibleJobId)
}
