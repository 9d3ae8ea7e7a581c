import { useState } from 'react'

import { useArchiveProcedure } from '@/lib/procedures/useArchiveProcedure'
import type { Loadable } from '@/lib/query/loadable'
import { type ArSession, useArSession } from '@/lib/spatial/useArSession'
import { useEquipmentMap } from '@/lib/spatial/useSpatialMap'
import type { Equipment } from '@domain/equipment/types'
import type { EditorCommand } from '@domain/procedures/editor/types'
import type { Procedure } from '@domain/procedures/types'
import type { SpatialMapFile } from '@domain/spatial/types'

import { type EditorStore, useEditorState } from './editorStore'
import { runAction } from './runAction'
import { type AnchorActions, useAnchorActions } from './useAnchorActions'
import { type MediaActions, useMediaActions } from './useMediaActions'
import type { OpenDraft } from './useOpenDraft'
import { type PublishActions, usePublishActions } from './usePublishActions'

export type SceneSource = 'camera' | 'map'

/** Everything that a view of the editor shows and does. Read the draft with `useEditorState`. */
export interface EditorSession extends AnchorActions, MediaActions, PublishActions {
  store: EditorStore
  /** Undefined until the server has the draft. */
  procedure: Procedure | undefined
  equipment: Equipment
  /** The data is null for equipment that has not been mapped. */
  map: Loadable<SpatialMapFile | null>
  arSession: ArSession
  /** Requires AR, and a map, because the first map fixes the frame that anchors are stored in. */
  canUseCamera: boolean
  sceneSource: SceneSource
  setSceneSource(sceneSource: SceneSource): void
  setArchived(isArchived: boolean): void
  /** Applies `command` synchronously. If it is refused, shows why and resolves to false. */
  dispatch(command: EditorCommand): Promise<boolean>
}

/** Does not subscribe to the draft, so a keystroke renders only the components that show it. */
export function useEditorSession(
  { store, procedure }: OpenDraft,
  equipment: Equipment
): EditorSession {
  const arSession = useArSession(equipment)
  const map = useEquipmentMap(equipment)
  const { setArchived } = useArchiveProcedure(useEditorState(store, (state) => state.procedureId))
  const [preferredSource, setSceneSource] = useState<SceneSource>('camera')
  const canUseCamera = !arSession.isUnavailable && map.data !== null

  return {
    ...useAnchorActions(store, equipment, arSession),
    ...useMediaActions(store, arSession),
    ...usePublishActions(store, equipment.id),
    store,
    procedure,
    equipment,
    map,
    arSession,
    canUseCamera,
    sceneSource: canUseCamera ? preferredSource : 'map',
    setSceneSource,
    setArchived,
    dispatch: (command) => runAction(() => store.applyCommand(command))
  }
}
