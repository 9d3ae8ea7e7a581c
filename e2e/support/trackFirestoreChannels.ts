import type { BrowserContext } from '@playwright/test'

/**
 * Returns a function that terminates the Firestore channels that `context` opened. The emulator
 * keeps serving the listeners of a closed browser, and each one slows every later write.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<void> {
  const terminateUrls = new Set<string>()

  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url())
    const sessionId = searchParams.get('SID')
    if (!sessionId || !pathname.endsWith('/channel')) return
    const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' })
    terminateUrls.add(`${origin}${pathname}?${query}`)
  })

  return async () => {
    await Promise.all([...terminateUrls].map((url) => fetch(url, { method: 'POST' })))
  }
}
