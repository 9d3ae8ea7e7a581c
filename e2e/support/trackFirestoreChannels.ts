import type { BrowserContext, Request } from '@playwright/test'

interface ListenChannel {
  lastUrl: URL
  messageCount: number
  targetIds: Set<number>
}

/** Applies the messages of one WebChannel request to the state of its channel. */
function recordRequest(
  channels: Map<string, ListenChannel>,
  sessionId: string,
  request: Request
): void {
  const lastUrl = new URL(request.url())
  lastUrl.searchParams.set('SID', sessionId)
  const body = new URLSearchParams(request.postData() ?? '')
  if (!body.has('ofs')) return

  const targetIds = channels.get(sessionId)?.targetIds ?? new Set()
  for (const [name, value] of body) {
    if (!name.endsWith('__data__')) continue
    const { addTarget, removeTarget } = JSON.parse(value)
    if (addTarget) targetIds.add(addTarget.targetId)
    else targetIds.delete(removeTarget)
  }
  const messageCount = Number(body.get('ofs')) + Number(body.get('count'))
  channels.set(sessionId, { lastUrl, messageCount, targetIds })
}

async function removeTargets({ lastUrl, messageCount, targetIds }: ListenChannel): Promise<void> {
  const url = new URL(lastUrl)
  const database = url.searchParams.get('database')
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1))
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) })
  for (const [index, removeTarget] of [...targetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }))
  }
  await fetch(url, { method: 'POST', body })
}

function recordChannels(context: BrowserContext): Map<string, ListenChannel> {
  const channels = new Map<string, ListenChannel>()
  // The handshake carries the first messages, but only the next request has the session id.
  let handshake: Request | null = null

  context.on('response', (response) => {
    const { pathname, searchParams } = new URL(response.url())
    if (!pathname.endsWith('/Listen/channel')) return
    const sessionId = searchParams.get('SID')
    if (!sessionId) {
      handshake = response.request()
      return
    }
    if (handshake && !channels.has(sessionId)) recordRequest(channels, sessionId, handshake)
    recordRequest(channels, sessionId, response.request())
  })
  return channels
}

/** Returns a function that counts the open Firestore listeners on the newest connection. */
export function trackListenerCount(context: BrowserContext): () => number {
  const channels = recordChannels(context)
  return () => [...channels.values()].at(-1)?.targetIds.size ?? 0
}

/**
 * Returns a function that removes the Firestore listeners that `context` left open. The emulator
 * keeps the listeners of a closed or reloaded page, and runs each query again on every write.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<void> {
  const channels = recordChannels(context)
  return async () => {
    await Promise.all([...channels.values()].map(removeTargets))
  }
}
