import { render, screen } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { EQUIPMENT, startDevice } from '@/lib/spatial/__tests__/support/device'

import { OverlayHost } from '@/components/core/Overlay'
import { EditorScreen } from '@/components/procedures/editor/EditorScreen'
import { createLocalDraft, LOCAL_DRAFT_FORMAT } from '@/lib/procedures/drafts/localDraft'
import { getDocumentQueryKey } from '@/lib/query/useLiveDocument'
import { DraftsProvider } from '@/providers/DraftsProvider'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useIsFocused: () => true,
  useNavigation: () => ({ setOptions: () => undefined })
}))
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: () => undefined }))
jest.mock('@/components/spatial/EquipmentViewer', () => ({ EquipmentViewer: 'EquipmentViewer' }))
jest.mock('@/lib/feedback/toast')
jest.mock('@/lib/procedures/drafts/draftServer', () => ({
  createDraftServer: () => ({ saveDraft: async () => ({ draftRevision: 2 }) })
}))
jest.mock('@/lib/query/documents')
jest.mock('@/lib/query/listeners', () => ({ listenToRequiredDocument: () => () => undefined }))
jest.mock('@/lib/query/useLiveQuery', () => ({ useLiveQuery: () => ({ status: 'loading' }) }))
jest.mock('@/lib/spatial/loadSpatialMap', () => ({
  loadSpatialMap: async () => ({
    map: jest.requireActual('@dev/seed/assets/map.json'),
    mediaKeys: []
  })
}))

export const PROCEDURE_ID = 'procedure'

beforeEach(() => jest.clearAllMocks())

/** Opens a stored draft. A second call in one test is a restart of the same device. */
export async function renderEditor({ steps = 2, mediaCapture = {}, isArSupported = true } = {}) {
  const { services, engine, queryClient, wrapper } = await startDevice()
  services.mediaCapture = mediaCapture
  services.ar.isSupported.mockResolvedValue(isArSupported)
  const equipment = { ...EQUIPMENT, spatialMapId: 'map' }
  queryClient.setQueryData(getDocumentQueryKey('equipment', equipment.id), equipment)

  const records = engine.storage.openStore(LOCAL_DRAFT_FORMAT)
  const ids = { procedureId: PROCEDURE_ID, equipmentId: equipment.id, saveId: null }
  const localDraft = createLocalDraft({
    ...ids,
    draft: createDraftFixture({ steps }),
    baseRevision: 1
  })
  if (!(await records.readRecord(PROCEDURE_ID))) await records.writeRecord(PROCEDURE_ID, localDraft)

  render(
    <DraftsProvider>
      <OverlayHost>
        <EditorScreen procedureId={PROCEDURE_ID} />
      </OverlayHost>
    </DraftsProvider>,
    { wrapper }
  )
  await screen.findByText('Publish', { includeHiddenElements: true })
  await advanceTime(0)
  return {
    services,
    readStoredSteps: async () => (await records.readRecord(PROCEDURE_ID)).draft.steps
  }
}
