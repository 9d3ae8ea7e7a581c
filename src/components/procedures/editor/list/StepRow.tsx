import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'

import { Icon } from '@/components/core/Icon'
import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import { type EditorStore, useEditorState } from '@/lib/procedures/editor/editorStore'
import { useStepProblemCodes } from '@/lib/procedures/editor/useStepField'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { StepRowBadges } from './StepRowBadges'

interface StepRowProps {
  store: EditorStore
  index: number
  onPress(stepId: string): void
}

/** Subscribes to its own step, so that a keystroke renders one row whatever the list's length. */
export const StepRow = memo(function StepRow({ store, index, onPress }: StepRowProps): ReactNode {
  const { t } = useTranslation('editor')
  const startDrag = useReorderableDrag()
  const step = useEditorState(store, ({ draft }) => draft.steps[index])
  const isSelected = useEditorState(store, ({ selectedIndex }) => selectedIndex === index)
  const problemCodes = useStepProblemCodes(store, step?.id)
  if (!step) return null

  const isInvalid = problemCodes.length > 0
  const hasTitle = step.title.trim() !== ''
  const title = hasTitle ? step.title : t('untitledStep')
  const { order } = step

  return (
    <View className="px-3 pb-2">
      <View
        className={mergeClasses(
          'flex-row rounded-control bg-surface',
          isSelected || isInvalid ? 'border-2 border-primary' : 'border border-border p-px',
          isInvalid && 'border-danger'
        )}
      >
        <Pressable
          role="button"
          aria-label={t(isInvalid ? 'list.invalidRowLabel' : 'list.rowLabel', { order, title })}
          accessibilityState={{ selected: isSelected }}
          onPress={() => onPress(step.id)}
          onLongPress={startDrag}
          className="min-h-[52px] flex-1 flex-row items-center gap-2.5 py-2 pl-2.5 active:opacity-70"
        >
          <StepNumber order={order} variant={isSelected ? 'current' : 'pending'} />
          <View className="flex-1">
            <Text
              variant="label"
              color={hasTitle ? 'foreground' : 'foreground-muted'}
              numberOfLines={2}
            >
              {title}
            </Text>
            <StepRowBadges step={step} problemCodes={problemCodes} />
          </View>
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('list.reorder', { order })}
          tabIndex={-1}
          onPressIn={startDrag}
          className="w-12 items-center justify-center active:opacity-60"
        >
          <Icon icon={DragDropVerticalIcon} color="foreground-muted" />
        </Pressable>
      </View>
    </View>
  )
})
