import { router } from 'expo-router'
import { useState } from 'react'

import { useLayout } from '@/lib/layout/useLayout'

interface DetailSelectionOptions {
  /** The detail's route is `<basePath>/<id>`. */
  basePath: string
  /** Selected until the user chooses an item. */
  firstId: string | undefined
  /** A new value resets the selection. */
  filterKey: string
}

interface DetailSelection {
  /** Always undefined on a phone. */
  selectedId: string | undefined
  openDetail(id: string): void
}

/**
 * A tablet shows an item beside the list, and a phone pushes its route. The selection survives
 * live changes to the list, so that the detail pane never switches while it is in use.
 */
export function useDetailSelection({
  basePath,
  firstId,
  filterKey
}: DetailSelectionOptions): DetailSelection {
  const { isTablet } = useLayout()
  const [selection, setSelection] = useState<{ id: string; filterKey: string }>()

  if (!isTablet) {
    return { selectedId: undefined, openDetail: (id) => router.push(`${basePath}/${id}`) }
  }

  const selectedId = selection?.filterKey === filterKey ? selection.id : undefined
  if (!selectedId && firstId) setSelection({ id: firstId, filterKey })
  return { selectedId, openDetail: (id) => setSelection({ id, filterKey }) }
}
