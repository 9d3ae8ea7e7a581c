import AugmentedRealityArIcon from '@hugeicons/core-free-icons/AugmentedRealityArIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CallerSurface } from '@/components/calls/caller/CallerSurface'
import { Button } from '@/components/core/Button'
import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import { ThemeScope } from '@/providers/ThemeScope'

import { RunCamera } from './RunCamera'

function SavedMap({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const loadableMap = useSpatialMap(run.work.version.spatialMapId)
  const stepProps = {
    focusedMarkerId: run.step.id,
    closeUp: run.step.keyframe,
    onMarkerPress: run.selectMarker
  }
  return (
    <ThemeScope scheme="dark" className="flex-1">
      <MapLoadableView loadable={loadableMap}>
        {(map) => (
          <EquipmentViewer
            map={map}
            markers={run.markers}
            {...(run.isBriefingShown ? {} : stepProps)}
          />
        )}
      </MapLoadableView>
      {!run.isFallbackView && !run.isBriefingShown && (
        <Button
          variant="secondary"
          icon={AugmentedRealityArIcon}
          label={t('showInAr')}
          className="absolute left-3 top-3 rounded-full bg-panel"
          onPress={() => run.setView('ar')}
        />
      )}
    </ThemeScope>
  )
}

/** The equipment beside a tablet's step list, live or on its saved map. */
export function EquipmentPane({ run }: { run: JobRun }): ReactNode {
  const { top, right, bottom } = useSafeAreaInsets()
  const isLive = run.view === 'ar' && !run.isBriefingShown
  return (
    <View
      className="flex-1"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom }}
    >
      <View className="m-3 flex-1 overflow-hidden rounded-card">
        <CallerSurface run={run} isPane>
          {isLive ? <RunCamera run={run} isPane /> : <SavedMap run={run} />}
        </CallerSurface>
      </View>
    </View>
  )
}
