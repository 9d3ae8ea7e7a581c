import { i18n } from '@/lib/i18n/i18n'
import type { Loadable } from '@/lib/query/loadable'
import type { ArSession } from '@/lib/spatial/useArSession'
import type { Paragraph } from '@/lib/voice/voiceScope'
import type { SpatialMapFile } from '@domain/spatial/types'

/** Leads the user to the tag. Empty once the camera is aligned. */
export function describeCameraScene({ status, equipment }: ArSession): Paragraph[] {
  if (status.type === 'aligned') return []
  if (status.type !== 'searching') {
    return [{ text: i18n.t(`spatial:status.${status.type}`), variant: 'strong' }]
  }
  return [
    { text: i18n.t('spatial:pointAtTag'), variant: 'strong', color: 'accent' },
    { text: equipment.tagLocation }
  ]
}

/** Says why no photo is shown. Empty once the map is there. */
export function describeMapScene(
  map: Loadable<SpatialMapFile | null>,
  tagCode: string
): Paragraph[] {
  const t = i18n.getFixedT(null, ['handsFree', 'editor'])
  switch (map.status) {
    case 'loading':
      return [{ text: t('scene.mapLoading') }]
    case 'offline':
      return [{ text: t('scene.mapOffline'), variant: 'strong', color: 'caution' }]
    case 'error':
      return [{ text: t('scene.mapFailed'), variant: 'strong', color: 'danger' }]
    case 'ready':
      if (map.data) return []
      return [
        {
          text: t('editor:scene.notMappedTitle', { tagCode }),
          variant: 'strong',
          color: 'caution'
        },
        { text: t('scene.notMappedAdvice') }
      ]
  }
}
