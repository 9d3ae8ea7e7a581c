import { randomUUID } from 'node:crypto'

import { DRAFT_SAVE_CHANNEL, DraftRepository } from '@/lib/procedures/drafts/DraftRepository'
import { createDraftServer } from '@/lib/procedures/drafts/draftServer'
import { connectEditorStore } from '@/lib/procedures/editor/connectEditorStore'
import { createEditorStore } from '@/lib/procedures/editor/editorStore'
import { Outbox } from '@/lib/sync/Outbox'
import { UserStorage } from '@/lib/sync/UserStorage'
import { createSyncStore } from '@/state/syncStore'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'
import { clients, USERS } from '@functions/__tests__/rules/rulesEnvironment'

/**
 * Starts the app of `USERS.owner`, which is offline except during `syncDrafts`. Passing the
 * `storedItems` of another device restarts that device.
 */
export async function startDevice(storedItems = new Map()) {
  const faults = { isOffline: true, isDiskFull: false, afterCommit: async () => undefined }
  const storage = new UserStorage(
    {
      ...createFakeKeyValueStorage(storedItems),
      async setItem(key, text) {
        if (faults.isDiskFull) throw new Error('The disk is full')
        storedItems.set(key, text)
      }
    },
    USERS.owner.id
  )
  const connection = { isOnline: () => !faults.isOffline, checkConnection: async () => true }
  const outbox = new Outbox({ storage, store: createSyncStore(), connection })
  const server = createDraftServer(clients.owner, USERS.owner)
  const repository = new DraftRepository({
    userId: USERS.owner.id,
    storage,
    outbox,
    server: {
      ...server,
      async saveDraft(localDraft, saveId) {
        const outcome = await server.saveDraft(localDraft, saveId)
        await faults.afterCommit()
        return outcome
      }
    },
    createId: randomUUID,
    createCopyTitle: (title) => `${title} (copy)`,
    unpinMedia: async () => undefined,
    onAutosaveError: console.error
  })
  await outbox.loadEntries()
  await repository.loadDrafts()
  outbox.registerSender(DRAFT_SAVE_CHANNEL, (_, procedureId) => repository.sendDraft(procedureId))

  function openEditor(procedureId) {
    const store = createEditorStore(procedureId, repository.requireLocalDraft(procedureId).draft)
    return { store, disconnect: connectEditorStore(store, repository) }
  }

  async function editDraft(procedureId, ...commands) {
    const { store, disconnect } = openEditor(procedureId)
    commands.forEach(store.applyCommand)
    await repository.savePendingEdits()
    disconnect()
  }

  async function syncDrafts() {
    faults.isOffline = false
    // A conflict enqueues a save of the copy.
    for (let payload; (payload = outbox.getPayloads(DRAFT_SAVE_CHANNEL)[0]);) {
      await outbox.flushStream(payload.procedureId)
    }
    faults.isOffline = true
  }

  /** Runs `callback` once, after the next save commits and before the device gets the response. */
  function interceptNextResponse(callback) {
    const { afterCommit } = faults
    faults.afterCommit = () => {
      faults.afterCommit = afterCommit
      return callback()
    }
  }

  async function syncWithLostResponse() {
    interceptNextResponse(() => Promise.reject(new Error('The response was lost')))
    await expect(syncDrafts()).rejects.toThrow('The response was lost')
    faults.isOffline = true
    outbox.stopSending()
  }

  return {
    storedItems,
    faults,
    outbox,
    repository,
    openEditor,
    editDraft,
    syncDrafts,
    interceptNextResponse,
    syncWithLostResponse
  }
}
