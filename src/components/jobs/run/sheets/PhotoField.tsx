import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { ListRow } from '@/components/core/ListRow'
import { EVIDENCE_ICONS } from '@/components/jobs/run/evidenceIcons'
import { showError } from '@/lib/feedback/toast'
import type { CapturedMedia } from '@domain/media/types'

interface PhotoFieldProps {
  photo: CapturedMedia | null
  /** Names the photo once it is taken. */
  label: string
  takePhoto(): Promise<CapturedMedia | null>
  onChange(photo: CapturedMedia | null): void
}

export function PhotoField({ photo, label, takePhoto, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('jobRun')

  if (!photo) {
    return (
      <Button
        variant="secondary"
        icon={EVIDENCE_ICONS.photo}
        label={t('problem.addPhoto')}
        onPress={() => takePhoto().then(onChange, showError)}
      />
    )
  }
  return (
    <ListRow
      title={label}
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
          onPress={() => onChange(null)}
        />
      }
    />
  )
}
