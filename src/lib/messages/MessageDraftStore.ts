import { randomUUID } from 'expo-crypto'
import Joi from 'joi'
import { createStore } from 'zustand'

import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'
import type { SendMessageRequest } from '@domain/messages/callables'

export type MessageDraft = Pick<SendMessageRequest, 'messageId' | 'text' | 'mediaKey'>

/** @storedFormat */
export const DRAFT_FORMAT: RecordFormat<MessageDraft> = {
  name: 'messageDrafts',
  version: 1,
  schema: Joi.object({
    messageId: Joi.string(),
    text: Joi.string().allow(''),
    mediaKey: Joi.string().allow(null)
  })
}

export function hasContent({ text, mediaKey }: MessageDraft): boolean {
  return text.trim() !== '' || mediaKey !== null
}

/** The unsent message of one job. It stays on the device until it is sent or erased. */
export class MessageDraftStore {
  readonly store = createStore<MessageDraft>(() => ({
    messageId: randomUUID(),
    text: '',
    mediaKey: null
  }))
  private readonly records: RecordStore<MessageDraft>
  private readonly jobId: string

  constructor(storage: UserStorage, jobId: string) {
    this.records = storage.openStore(DRAFT_FORMAT)
    this.jobId = jobId
  }

  async loadDraft(): Promise<void> {
    const storedDraft = await this.records.read(this.jobId)
    if (storedDraft && !hasContent(this.store.getState())) this.store.setState(storedDraft)
  }

  /** Each change gets a new `messageId`, so only a resend of the same content counts as a retry. */
  updateDraft(changes: Partial<Omit<MessageDraft, 'messageId'>>): void {
    const draft = { ...this.store.getState(), ...changes, messageId: randomUUID() }
    this.store.setState(draft)
    const write = hasContent(draft)
      ? this.records.write(this.jobId, draft)
      : this.records.remove([this.jobId])
    write.catch(console.warn)
  }

  /** Keeps whatever the user added while `sentDraft` was being sent. */
  removeSentContent(sentDraft: MessageDraft): void {
    const { text, mediaKey } = this.store.getState()
    this.updateDraft({
      text: text.startsWith(sentDraft.text) ? text.slice(sentDraft.text.length).trimStart() : text,
      mediaKey: mediaKey === sentDraft.mediaKey ? null : mediaKey
    })
  }
}
