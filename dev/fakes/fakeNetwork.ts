import { useDevSettings } from '@dev/menu/devSettings'

/** No blob has this URL, so a request for it fails with the browser's own network error. */
const UNREACHABLE_URL = 'blob:offline'

/** Returns a signal that is aborted while, or as soon as, the simulated connection is down. */
type GetConnectionSignal = () => AbortSignal

/**
 * Applies `isOffline` and `requestDelayMs` to every scripted request to another origin. The
 * preview's own origin stays reachable, so the page can reload offline. Call it before Firebase
 * starts.
 */
export function installFakeNetwork(): void {
  let connection = new AbortController()
  if (useDevSettings.getState().isOffline) connection.abort(new TypeError('Failed to fetch'))

  useDevSettings.subscribe(({ isOffline }, previous) => {
    if (isOffline === previous.isOffline) return
    if (isOffline) connection.abort(new TypeError('Failed to fetch'))
    else connection = new AbortController()
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'))
  })

  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => !connection.signal.aborted && Reflect.get(Navigator.prototype, 'onLine', navigator)
  })
  interceptFetch(() => connection.signal)
  interceptXmlHttpRequest(() => connection.signal)
}

function isRemoteUrl(url: string | URL): boolean {
  const { protocol, origin } = new URL(url, location.href)
  return protocol.startsWith('http') && origin !== location.origin
}

function runAfterRequestDelay(callback: () => void): void {
  const { requestDelayMs, isOffline } = useDevSettings.getState()
  if (requestDelayMs > 0 && !isOffline) setTimeout(callback, requestDelayMs)
  else callback()
}

function interceptFetch(getConnectionSignal: GetConnectionSignal): void {
  const browserFetch = window.fetch.bind(window)

  window.fetch = async (input, init) => {
    const request = new Request(input, init)
    if (!isRemoteUrl(request.url)) return browserFetch(request)
    await new Promise<void>(runAfterRequestDelay)
    return browserFetch(request, {
      signal: AbortSignal.any([request.signal, getConnectionSignal()])
    })
  }
}

function interceptXmlHttpRequest(getConnectionSignal: GetConnectionSignal): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isRemote = false

    override open(method: string, url: string | URL, isAsync = true): void {
      this.isRemote = isRemoteUrl(url)
      super.open(method, url, isAsync)
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (this.isRemote) runAfterRequestDelay(() => this.sendRemoteRequest(body))
      else super.send(body)
    }

    private sendRemoteRequest(body?: XMLHttpRequestBodyInit | null): void {
      const signal = getConnectionSignal()
      if (signal.aborted) super.open('GET', UNREACHABLE_URL)
      const abortRequest = (): void => this.abort()
      signal.addEventListener('abort', abortRequest)
      this.addEventListener('loadend', () => signal.removeEventListener('abort', abortRequest))
      super.send(body)
    }
  }
}
