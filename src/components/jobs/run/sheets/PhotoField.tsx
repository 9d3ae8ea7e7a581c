import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { ListRow } from '@/components/core/ListRow'
import { EVIDENCE_ICONS } from '@/components/jobs/run/evidenceIcons'
import { Thumbnail } from '@/components/media/Thumbnail'
import { showError } from '@/lib/feedback/toast'
import type { CapturePhoto, DraftInput } from '@/lib/jobs/offline/useInputDraft'

export interface PhotoFieldProps {
  input: DraftInput
  /** Names the photo once it is taken. */
  label: string
  takePhoto: CapturePhoto
}

export function PhotoField({ input, label, takePhoto }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('jobRun')
  const { mediaKey } = input.draft

  if (mediaKey === null) {
    return (
      <Button
        variant="secondary"
        icon={EVIDENCE_ICONS.photo}
        label={t('problem.addPhoto')}
        isLoading={input.isAttaching}
        onPress={() => input.attachPhoto(takePhoto).catch(showError)}
      />
    )
  }
  return (
    <ListRow
      title={label}
      className="rounded-control border border-border p-1.5"
      leading={<Thumbnail mediaKey={mediaKey} className="h-14 w-14 rounded-lg" />}
      trailing={
        <IconButton
          icon={Delete02Icon}
          label={t('problem.removePhoto')}
          onPress={input.removePhoto}
        />
      }
    />
  )
}
