import type { ReactNode } from 'react'
import { View } from 'react-native'

import { KeyframePhoto } from '@/components/spatial/KeyframePhoto'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useLayout } from '@/lib/layout/useLayout'
import { selectKeyframe } from '@/lib/spatial/selectKeyframe'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'

import { StepActionRow } from './StepActionRow'
import { StepCardFrame } from './StepCardFrame'
import { StepContent } from './StepContent'

function StepPhoto({ run: { work, step, markers } }: { run: JobRun }): ReactNode {
  const loadableMap = useSpatialMap(work.version.spatialMapId)
  const { isShort } = useLayout()
  return (
    <View className={isShort ? 'h-36' : 'h-48'}>
      <MapLoadableView loadable={loadableMap}>
        {(map) => (
          <KeyframePhoto
            keyframe={selectKeyframe(map, step.anchor, step.keyframe)}
            markers={markers.filter(
              ({ id, variant }) => id === step.id || variant === 'annotation'
            )}
          />
        )}
      </MapLoadableView>
    </View>
  )
}

/** The shown step in the list. A tablet shows the equipment beside the list instead of in it. */
export function StepCard({ run }: { run: JobRun }): ReactNode {
  const { isTablet } = useLayout()
  return (
    <StepCardFrame warning={run.step.warning} photo={!isTablet && <StepPhoto run={run} />}>
      <StepContent run={run} hasWarningBadge={false} />
      <StepActionRow run={run} />
    </StepCardFrame>
  )
}
