export interface Download {
  status: 'waiting' | 'downloading' | 'ready' | 'failed'
  fraction: number
  /** Consecutive failed attempts. */
  failureCount: number
  /** The latest failure, until a retry makes progress; otherwise null. */
  error: unknown
}

/** A download as the user sees it: `waiting` means that it needs a connection. */
export interface DownloadView extends Download {
  isRetrying: boolean
  retry(): void
}

export const WAITING_DOWNLOAD: Download = {
  status: 'waiting',
  fraction: 0,
  failureCount: 0,
  error: null
}

/** Runs `transferFiles` unless `download` is running or ready. A failure goes to `onChange`. */
export async function runDownload(
  { status, failureCount }: Download,
  onChange: (changes: Partial<Download>) => void,
  transferFiles: (onProgress: (fraction: number) => void) => Promise<void>
): Promise<void> {
  if (status === 'downloading' || status === 'ready') return
  onChange({ status: 'downloading' })
  try {
    await transferFiles((fraction) => onChange({ fraction, error: null }))
    onChange({ status: 'ready', fraction: 1, failureCount: 0, error: null })
  } catch (error) {
    onChange({ status: 'failed', failureCount: failureCount + 1, error })
  }
}
