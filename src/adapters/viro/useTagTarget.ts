import { ViroARTrackingTargets } from '@reactvision/react-viro'
import { File, Paths } from 'expo-file-system'
import { useEffect, useState } from 'react'

import { writeFileAtomically } from '@/adapters/writeFileAtomically'
import { waitForDuration } from '@/lib/time/waitForDuration'
import { TAG_FORMAT_VERSION, TAG_SIZE_MM } from '@domain/equipment/tag/tagImage'
import { renderTagPng } from '@domain/equipment/tag/tagPng'

/** iOS registers on a background queue without a callback, and a marker looks its target up once. */
const REGISTRATION_DELAY_MS = 200

/** Registers the equipment's tag for image tracking. Returns the target's name once it is usable. */
export function useTagTarget(equipmentId: string): string | null {
  const [targetName, setTargetName] = useState<string | null>(null)

  useEffect(() => {
    let isCancelled = false

    async function registerTarget(): Promise<void> {
      const uri = await getTagImageUri(equipmentId)
      if (isCancelled) return
      ViroARTrackingTargets.createTargets({
        [equipmentId]: { source: { uri }, physicalWidth: TAG_SIZE_MM / 1000, orientation: 'Up' }
      })
      await waitForDuration(REGISTRATION_DELAY_MS)
      if (!isCancelled) setTargetName(equipmentId)
    }
    // After a failure the tag is never detected, and screens show their tag-not-found state.
    registerTarget().catch(console.error)

    return () => {
      isCancelled = true
      setTargetName(null)
      ViroARTrackingTargets.deleteTarget(equipmentId)
    }
  }, [equipmentId])

  return targetName
}

async function getTagImageUri(equipmentId: string): Promise<string> {
  const file = new File(Paths.cache, 'tags', `${equipmentId}-v${TAG_FORMAT_VERSION}.png`)
  if (!file.exists) {
    await writeFileAtomically(file, (temporaryFile) =>
      temporaryFile.write(renderTagPng(equipmentId))
    )
  }
  return file.uri
}
