import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon'
import { Image } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { ListRow } from '@/components/core/ListRow'
import { Text } from '@/components/core/Text'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import { EVIDENCE_ICONS } from '@/components/jobs/run/evidenceIcons'
import { showError } from '@/lib/feedback/toast'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useIsOnline } from '@/state/connectionStore'
import type { CapturedMedia } from '@domain/media/types'

export function ProblemSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const isOnline = useIsOnline()
  const [photo, setPhoto] = useState<CapturedMedia | null>(null)

  return (
    <TextEntrySheet
      title={t('problem.title')}
      field={{ label: t('problem.label'), placeholder: t('problem.placeholder'), autoFocus: false }}
      isOptional={photo !== null}
      hasUnsavedChanges={photo !== null}
      submitButton={{ label: t('problem.submit'), variant: 'danger' }}
      onSubmit={(text) => run.reportProblem(text, photo)}
      onClose={run.closeDialog}
    >
      <Text variant="secondary" color={isOnline ? 'foreground-muted' : 'caution'}>
        {t(isOnline ? 'problem.hint' : 'problem.offlineHint')}
      </Text>
      {photo ? (
        <ListRow
          title={t('problem.photo')}
          className="rounded-control border border-border p-1.5"
          leading={
            <View className="h-14 w-14 overflow-hidden rounded-lg">
              <Image alt="" source={photo.uri} style={StyleSheet.absoluteFill} />
            </View>
          }
          trailing={
            <IconButton
              icon={Delete02Icon}
              label={t('problem.removePhoto')}
              onPress={() => setPhoto(null)}
            />
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon={EVIDENCE_ICONS.photo}
          label={t('problem.addPhoto')}
          onPress={() => run.takePhoto().then(setPhoto, showError)}
        />
      )}
    </TextEntrySheet>
  )
}
