import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon'
import NoteEditIcon from '@hugeicons/core-free-icons/NoteEditIcon'
import Video01Icon from '@hugeicons/core-free-icons/Video01Icon'

import type { IconSource } from '@/components/core/Icon'
import type { EvidenceKind } from '@domain/jobs/types'

export const EVIDENCE_ICONS: Record<EvidenceKind, IconSource> = {
  photo: Camera01Icon,
  video: Video01Icon,
  note: NoteEditIcon
}
