import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import HourglassIcon from '@hugeicons/core-free-icons/HourglassIcon'
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon'
import type { IconSvgElement } from '@hugeicons/react-native'

import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { i18n } from '@/lib/i18n/i18n'
import type { Loadable } from '@/lib/query/loadable'
import type { CommandTable } from '@/lib/voice/voiceScope'

import type { HudTextContent } from './hudContent'

export interface HudMessage {
  icon: IconSvgElement
  tone?: HudTextContent['tone']
  title: string
  advice?: string
}

export function createMessagePage(
  heading: string,
  { title, advice = '', ...illustration }: HudMessage
): HudTextContent {
  return {
    ...illustration,
    type: 'page',
    key: title,
    heading,
    paragraphs: [{ text: title, variant: 'title' }, { text: advice }]
  }
}

/** Describes a `loadable` that is not ready. */
export function describeLoadState(loadable: Loadable<unknown>): HudMessage {
  if (loadable.status === 'error') {
    const advice = getErrorMessage(loadable.error)
    return { icon: Alert02Icon, tone: 'danger', title: i18n.t('loadFailed'), advice }
  }
  if (loadable.status === 'offline') {
    return {
      icon: WifiDisconnected01Icon,
      tone: 'caution',
      title: i18n.t('offline.notLoadedTitle'),
      advice: i18n.t('offline.notLoadedMessage')
    }
  }
  return { icon: HourglassIcon, title: i18n.t('handsFree:loading') }
}

export function createRetryCommands(loadable: Loadable<unknown>): CommandTable {
  return loadable.status === 'error' ? { retry: { runCommand: () => void loadable.retry() } } : {}
}
