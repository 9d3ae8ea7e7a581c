import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { CallDialog } from '@/components/calls/CallDialog'
import { SharedSurface } from '@/components/calls/surface/SharedSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import { Sheet } from '@/components/core/Sheet'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import type { CallSession } from '@/lib/calls/CallSession'
import { useLayout } from '@/lib/layout/useLayout'
import { useViewSize } from '@/lib/layout/useViewSize'

import { CallControls } from './CallControls'
import { CallHeader } from './CallHeader'
import { StepDetails } from './StepDetails'
import { SurfaceHints } from './SurfaceHints'
import { SurfaceMessage } from './SurfaceMessage'

interface CallScreenProps {
  session: CallSession
}

function PortraitLayout({ session }: CallScreenProps): ReactNode {
  const { t } = useTranslation('calls')
  const { bottom, ...insets } = useSafeAreaInsets()
  const { size: controlsSize, onLayout } = useViewSize()
  const coveredHeight = controlsSize?.height ?? 0
  const [isStepShown, setIsStepShown] = useState(false)
  const stepLabel = useStore(session.store, ({ shared, call }) => {
    const { stepOrder, stepTitle } = shared.callerStatus ?? call
    return t('step', { order: stepOrder, title: stepTitle })
  })

  return (
    <>
      <SharedSurface session={session} coveredHeight={coveredHeight} />
      <SurfaceMessage session={session} coveredHeight={coveredHeight} />
      <View
        className="absolute bottom-0 justify-between px-3 pt-3"
        style={[overlayStyles.touchChildrenOnly, insets]}
      >
        <CallHeader
          session={session}
          stepAction={{ label: stepLabel, onPress: () => setIsStepShown(true) }}
        />
        <View
          className="w-full max-w-[480px] gap-2 self-center pt-2"
          style={[overlayStyles.touchChildrenOnly, { paddingBottom: bottom + 12 }]}
          onLayout={onLayout}
        >
          <ToastAnchor />
          <SurfaceHints session={session} />
          <View className="rounded-sheet border border-border bg-panel">
            <CallControls session={session} />
          </View>
        </View>
      </View>
      {isStepShown && (
        <Sheet title={t('context.title')} onClose={() => setIsStepShown(false)}>
          <StepDetails session={session} />
        </Sheet>
      )}
    </>
  )
}

function LandscapeLayout({ session }: CallScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { size: hintsSize, onLayout } = useViewSize()
  const coveredHeight = hintsSize?.height ?? 0

  return (
    <View className="absolute flex-row" style={insets}>
      <View className="flex-1">
        <SharedSurface session={session} coveredHeight={coveredHeight} />
        <SurfaceMessage session={session} coveredHeight={coveredHeight} />
        <View
          className="absolute inset-0 justify-between px-3 pt-4"
          style={overlayStyles.touchChildrenOnly}
        >
          <CallHeader session={session} />
          <View className="py-3" style={overlayStyles.touchChildrenOnly} onLayout={onLayout}>
            <ToastAnchor />
            <SurfaceHints session={session} />
          </View>
        </View>
      </View>
      <View className="w-[42%] min-w-[300px] max-w-[380px] border-l border-border">
        <ScrollView contentContainerClassName="gap-4 p-4">
          <StepDetails session={session} />
        </ScrollView>
        <View className="border-t border-border">
          <CallControls session={session} />
        </View>
      </View>
    </View>
  )
}

/** The call as the expert and the viewers see it. */
export function CallScreen({ session }: CallScreenProps): ReactNode {
  const { t } = useTranslation('calls')
  const { isLandscape } = useLayout()

  return (
    <CallDialog label={t('title')}>
      {isLandscape ? <LandscapeLayout session={session} /> : <PortraitLayout session={session} />}
    </CallDialog>
  )
}
