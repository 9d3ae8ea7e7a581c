import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/core/IconButton'
import { Text } from '@/components/core/Text'
import { selectStepCount, useEditorState } from '@/lib/procedures/editor/editorStore'
import { getSelectedStep } from '@domain/procedures/editor/editorState'

import { AddStepButton } from './AddStepButton'
import type { EditorPaneProps } from './editorProps'

/** Moves between steps on a phone, where the list is not in view. */
export function StepPager({ session, navigation }: EditorPaneProps): ReactNode {
  const { t } = useTranslation('editor')
  const step = useEditorState(session.store, getSelectedStep)
  const stepCount = useEditorState(session.store, selectStepCount)
  if (!step) return <AddStepButton session={session} navigation={navigation} />

  const { order } = step
  return (
    <>
      <IconButton
        variant="outline"
        icon={ArrowLeft01Icon}
        label={t('previousStep')}
        disabled={order === 1}
        className="h-14 w-14"
        onPress={() => session.dispatch({ type: 'previousStep' })}
      />
      <View className="flex-1 items-center">
        <Text variant="captionStrong" color="foreground-muted">
          {t('stepPosition', { order, total: stepCount })}
        </Text>
        <Text variant="label" numberOfLines={1} className="max-w-full">
          {step.title.trim() || t('untitledStep')}
        </Text>
      </View>
      {order < stepCount ? (
        <IconButton
          variant="outline"
          icon={ArrowRight01Icon}
          label={t('nextStep')}
          className="h-14 w-14"
          onPress={() => session.dispatch({ type: 'goToStep', order: order + 1 })}
        />
      ) : (
        <IconButton
          variant="primary"
          icon={Add01Icon}
          label={t('addStep')}
          className="h-14 w-14 rounded-control"
          onPress={navigation.addStep}
        />
      )}
    </>
  )
}
