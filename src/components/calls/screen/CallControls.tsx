import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon'
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { AnnotationButtons } from '@/components/calls/AnnotationButtons'
import { AudioButtons } from '@/components/calls/AudioButtons'
import type { IconSource } from '@/components/core/Icon'
import { Notice } from '@/components/core/Notice'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { Text } from '@/components/core/Text'
import type { CallSession } from '@/lib/calls/CallSession'
import { useCallNotice } from '@/lib/calls/useCallNotice'
import { CALL_TOOLS, type CallTool } from '@domain/calls/channelMessages'

const TOOL_ICONS: Record<CallTool, IconSource> = {
  draw: PencilEdit01Icon,
  marker: Location01Icon,
  freeze: PauseIcon
}

function ViewerControls({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'viewer' })
  const expertName = useStore(session.store, ({ call }) => call.expertName)

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5 pl-1">
        <Text variant="heading">{t('title')}</Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={3}>
          {t('message', { expertName })}
        </Text>
      </View>
      <AudioButtons session={session} />
    </View>
  )
}

function ExpertControls({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'controls' })
  const tool = useStore(session.store, ({ shared }) => shared.requestedTool ?? shared.surface.tool)

  return (
    <>
      <SegmentedControl<CallTool>
        label={t('tools')}
        options={CALL_TOOLS.map((value) => ({ value, label: t(value), icon: TOOL_ICONS[value] }))}
        value={tool}
        onChange={(value) => session.annotator?.selectTool(value)}
      />
      <View className="-mx-3 flex-row justify-evenly">
        <AnnotationButtons session={session} />
        <AudioButtons session={session} />
      </View>
    </>
  )
}

export function CallControls({ session }: { session: CallSession }): ReactNode {
  const notice = useCallNotice(session)

  return (
    <View className="gap-3 p-3">
      {notice && <Notice {...notice} />}
      {session.role === 'viewer' ? (
        <ViewerControls session={session} />
      ) : (
        <ExpertControls session={session} />
      )}
    </View>
  )
}
