import { useEffect, useRef, useState } from 'react'

export interface ExportProgress {
  completedCount: number
  totalCount: number
}

/** Throws once the export is cancelled, which ends the work of its caller. */
export type ProgressCallback = (progress: ExportProgress) => void

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress | null }
  | { status: 'failed'; error: unknown }

export interface ExportControl {
  state: ExportState
  startExport(): Promise<void>
  /** Also dismisses a failure. */
  cancelExport(): void
}

interface ExportSteps {
  createDocument(reportProgress: ProgressCallback): Promise<string>
  shareDocument(document: string): Promise<void>
}

/** Runs one export at a time. A cancelled or unmounted export never opens the share sheet. */
export function useExport({ createDocument, shareDocument }: ExportSteps): ExportControl {
  const [state, setState] = useState<ExportState>({ status: 'idle' })
  const controller = useRef<AbortController>(null)

  useEffect(() => () => controller.current?.abort(), [])

  async function startExport(): Promise<void> {
    controller.current?.abort()
    controller.current = new AbortController()
    const { signal } = controller.current
    setState({ status: 'running', progress: null })
    try {
      const document = await createDocument((progress) => {
        if (signal.aborted) throw new Error('The export was cancelled')
        setState({ status: 'running', progress })
      })
      if (signal.aborted) return
      await shareDocument(document)
      if (!signal.aborted) setState({ status: 'idle' })
    } catch (error) {
      if (signal.aborted) return
      console.warn(error)
      setState({ status: 'failed', error })
    }
  }

  function cancelExport(): void {
    controller.current?.abort()
    setState({ status: 'idle' })
  }

  return { state, startExport, cancelExport }
}
