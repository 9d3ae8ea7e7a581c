import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon'
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon'
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon'
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon'
import { randomUUID } from 'expo-crypto'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/core/IconButton'
import { Text } from '@/components/core/Text'
import type { StepSectionProps } from '@/components/procedures/editor/editorProps'
import { showToast } from '@/lib/feedback/toast'
import { selectStepCount, useEditorState } from '@/lib/procedures/editor/editorStore'

export function StepToolbar({ session: { store, dispatch }, step }: StepSectionProps): ReactNode {
  const { t } = useTranslation(['editor', 'common'])
  const stepCount = useEditorState(store, selectStepCount)
  const { id: stepId, order } = step

  function deleteStep(): void {
    void dispatch({ type: 'deleteStep', stepId })
    const draftAfterDeletion = store.getState().draft
    showToast({
      type: 'info',
      message: t('form.deleted', { order }),
      action: {
        label: t('common:undo'),
        onPress() {
          if (store.getState().draft === draftAfterDeletion) void dispatch({ type: 'undo' })
        }
      }
    })
  }

  return (
    <View className="-mb-2 -mr-3 flex-row items-center">
      <Text role="heading" variant="title" className="flex-1">
        {t('stepNumber', { order })}
      </Text>
      <IconButton
        icon={ArrowUp02Icon}
        label={t('form.moveUp')}
        disabled={order === 1}
        onPress={() => dispatch({ type: 'moveStepUp', stepId })}
      />
      <IconButton
        icon={ArrowDown02Icon}
        label={t('form.moveDown')}
        disabled={order === stepCount}
        onPress={() => dispatch({ type: 'moveStepDown', stepId })}
      />
      <IconButton
        icon={Copy01Icon}
        label={t('form.duplicate')}
        onPress={() => dispatch({ type: 'duplicateStep', stepId, newStepId: randomUUID() })}
      />
      <IconButton icon={Delete02Icon} label={t('form.delete')} onPress={deleteStep} />
    </View>
  )
}
