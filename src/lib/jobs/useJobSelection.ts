import { router } from 'expo-router'
import { useState } from 'react'

import { useLayout } from '@/lib/layout/useLayout'

export interface JobSelection {
  /** The job in the detail pane: the chosen one while it is listed, or else the first. */
  selectedJobId: string | undefined
  openJob(jobId: string): void
}

/** A tablet shows a job beside the list, and a phone pushes its route. */
export function useJobSelection(items: { id: string }[] = []): JobSelection {
  const { isTablet } = useLayout()
  const [chosenJobId, setChosenJobId] = useState<string>()
  if (!isTablet) {
    return { selectedJobId: undefined, openJob: (jobId) => router.push(`/jobs/${jobId}`) }
  }
  const selectedItem = items.find(({ id }) => id === chosenJobId) ?? items[0]
  return { selectedJobId: selectedItem?.id, openJob: setChosenJobId }
}
