import { router } from 'expo-router'

declare global {
  interface Window {
    routerHandle: { openPath(path: string): void }
  }
}

/** Keeps at most one screen above the first one in the stack. */
function openPath(path: string): void {
  if (router.canDismiss()) router.replace(path)
  else router.navigate(path)
}

/** For browser tests. A `popstate` event would reset the router and remount every provider. */
export function installRouterHandle(): void {
  window.routerHandle = { openPath }
}
