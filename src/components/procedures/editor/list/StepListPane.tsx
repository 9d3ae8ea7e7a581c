import ClipboardPasteIcon from '@hugeicons/core-free-icons/ClipboardPasteIcon'
import LeftToRightListNumberIcon from '@hugeicons/core-free-icons/LeftToRightListNumberIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import type { EditorPaneProps } from '@/components/procedures/editor/editorProps'
import { selectHasSteps, useEditorState } from '@/lib/procedures/editor/editorStore'

import { StepList } from './StepList'
import { StepListNotices } from './StepListNotices'

export function StepListPane({ session, navigation }: EditorPaneProps): ReactNode {
  const { t } = useTranslation('editor')
  const hasSteps = useEditorState(session.store, selectHasSteps)

  return (
    <View className="flex-1">
      <StepListNotices session={session} />
      {hasSteps ? (
        <StepList store={session.store} onStepPress={navigation.openStep} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            icon={LeftToRightListNumberIcon}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('paste.title'),
              icon: ClipboardPasteIcon,
              variant: 'secondary',
              onPress: () => navigation.openSheet('paste')
            }}
          />
        </ScrollView>
      )}
    </View>
  )
}
