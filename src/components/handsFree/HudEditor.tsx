import type { ReactNode } from 'react'

import { HudScreen } from '@/components/handsFree/hud/HudScreen'
import { PlacementScene } from '@/components/handsFree/scene/PlacementScene'
import { createEditorCard } from '@/lib/handsFree/createEditorCard'
import { createRetryCommands } from '@/lib/handsFree/describeLoadState'
import { describeCameraScene, describeMapScene } from '@/lib/handsFree/describeScene'
import { usePhotoAim } from '@/lib/handsFree/usePhotoAim'
import { selectStepCount, useEditorState } from '@/lib/procedures/editor/editorStore'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'
import { useEditorVoiceScope } from '@/lib/voice/editor/useEditorVoiceScope'
import type { CommandTable } from '@/lib/voice/voiceScope'
import { getSelectedStep } from '@domain/procedures/editor/editorState'
import { castRayAtMap } from '@domain/spatial/rayCast'

/** The head-mounted view of an editor session. */
export function HudEditor({ session }: { session: EditorSession }): ReactNode {
  const { store, map, arSession, equipment } = session
  const scope = useEditorVoiceScope(session)
  const step = useEditorState(store, getSelectedStep)
  const stepCount = useEditorState(store, selectStepCount)
  const isLive = session.sceneSource === 'camera'
  const photo = usePhotoAim(isLive ? null : (map.data ?? null), useSelectedAnchor(store))
  const notice = isLive ? describeCameraScene(arSession) : describeMapScene(map, equipment.tagCode)

  const cameraCommands: CommandTable = {
    showSavedMap: { runCommand: () => session.setSceneSource('map') }
  }
  const mapCommands: CommandTable = {
    ...photo?.commands,
    ...createRetryCommands(map),
    placeAnchor: {
      runCommand: () => session.placeOnMap(photo && castRayAtMap(photo.getRay(), photo.map)),
      disabledReason: notice[0]?.text
    },
    showCamera: session.canUseCamera
      ? { runCommand: () => session.setSceneSource('camera') }
      : undefined
  }
  const commands = { ...scope.commands, ...(isLive ? cameraCommands : mapCommands) }

  return (
    <HudScreen
      scope={{ ...scope, commands }}
      content={createEditorCard(step, { stepCount, isMapped: map.data !== null })}
      primaryName="placeAnchor"
      barNames={['recordNote', 'nextStep', 'undo', 'saveDraft']}
      sideNames={
        arSession.isAligned ? [] : ['showSavedMap', 'retry', 'nextPhoto', 'zoomIn', 'recenter']
      }
      notice={notice}
      renderScene={(isActive) => (
        <PlacementScene session={session} photo={photo} isActive={isActive} />
      )}
    />
  )
}
