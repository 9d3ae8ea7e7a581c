import { router } from 'expo-router'

/** A screen opened by a link may have no history; it then leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
