import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { useLayout } from '@/lib/layout/useLayout'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import { type PublishStatus, useDraftStatus } from '@/lib/procedures/editor/useDraftStatus'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { Tone } from '@/lib/theme/tokens'

/** A narrower screen has room only for the two statuses. */
const TAG_CODE_MIN_SCREEN_WIDTH = 375

const STATUS_TONES: Record<PublishStatus, Tone> = {
  draft: 'neutral',
  published: 'success',
  changed: 'caution',
  archived: 'neutral'
}

/** The equipment is truncated when space is short, and the save status never is. */
export function EditorTitle({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation('editor')
  const { isWide } = useLayout()
  const { width, fontScale } = useWindowDimensions()
  const { store, equipment, procedure } = session
  const title = useEditorState(store, ({ draft }) => draft.title)
  const { publishStatus, saveStatus } = useDraftStatus(session)
  const isNarrow = width / fontScale < TAG_CODE_MIN_SCREEN_WIDTH
  const textOptions = { context: isWide ? undefined : 'short' } as const

  const statusBadge = (
    <Badge
      tone={STATUS_TONES[publishStatus]}
      label={t(`status.${publishStatus}`, textOptions)}
      className="mr-1 py-0.5"
    />
  )
  const details = [
    isWide ? `${equipment.name} ${equipment.tagCode}` : equipment.tagCode,
    isWide && procedure?.status === 'published' && t('liveVersion', { version: procedure.version })
  ]

  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-2.5">
        <Text
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          role="heading"
          variant="title"
          numberOfLines={1}
          className="shrink text-[18px] leading-[24px]"
        >
          {title}
        </Text>
        {isWide && statusBadge}
      </View>
      <View className={mergeClasses('flex-row items-center gap-x-1', isNarrow && 'flex-wrap')}>
        {!isWide && statusBadge}
        {!isNarrow && (
          <Text
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            variant="caption"
            color="foreground-muted"
            numberOfLines={1}
            className="shrink"
          >
            {`${details.filter(Boolean).join(' · ')} ·`}
          </Text>
        )}
        <Text
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          variant="caption"
          color={saveStatus === 'failed' ? 'danger' : 'foreground-muted'}
          className="shrink-0"
        >
          {t(`saveStatus.${saveStatus}`, textOptions)}
        </Text>
      </View>
    </View>
  )
}
