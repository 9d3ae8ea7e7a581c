import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import Mortarboard02Icon from '@hugeicons/core-free-icons/Mortarboard02Icon'
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import Wrench01Icon from '@hugeicons/core-free-icons/Wrench01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconSource } from '@/components/core/Icon'
import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'
import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { isEntryDiscardable } from '@/lib/sync/isEntryDiscardable'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import { useIsOnline } from '@/state/connectionStore'
import type { OutboxEntry, OutboxKind } from '@/state/syncStore'
import { groupItems, type ItemGroup } from '@domain/common/groupItems'

import { DiscardEntryButton } from './DiscardEntryButton'
import { SyncRow } from './SyncRow'

const KIND_ICONS: Record<OutboxKind, IconSource> = {
  jobEvent: Wrench01Icon,
  draftSave: PencilEdit02Icon,
  spatialMap: CubeIcon,
  trainingRun: Mortarboard02Icon
}

function OutboxRow({ entries }: { entries: ItemGroup<OutboxEntry> }): ReactNode {
  const { t } = useTranslation(['sync', 'errors'])
  const [{ kind, streamId, title }] = entries
  const errorCode = useSyncState((state) => state.streamErrorCodes[streamId])
  const isDiscardable = useSyncState((state) => isEntryDiscardable(state, entries[0]))
  const isOnline = useIsOnline()

  return (
    <SyncRow
      title={title}
      subtitle={t(`waiting.${kind}`, { count: entries.length })}
      leading={<IconTile icon={KIND_ICONS[kind]} className="h-12 w-12" />}
    >
      {errorCode && isOnline && (
        <Text variant="caption" color="caution">
          {t(`errors:${errorCode}`)}
        </Text>
      )}
      {isDiscardable && isOnline && <DiscardEntryButton entry={entries[0]} />}
    </SyncRow>
  )
}

export function WaitingSection(): ReactNode {
  const { t } = useTranslation('sync')
  const outboxEntries = useSyncState((state) => state.outboxEntries)
  const waitingUploads = useSyncState(({ uploads, uploadProgress }) =>
    uploads.filter((upload) => !hasUploadFailed(upload) && !(upload.mediaKey in uploadProgress))
  )
  if (outboxEntries.length + waitingUploads.length === 0) return null

  return (
    <LabeledGroup label={t('waiting.title')} hint={t('waiting.hint')}>
      <ListGroup>
        {groupItems(outboxEntries, ({ kind, streamId }) => `${kind}/${streamId}`).map((entries) => (
          <OutboxRow key={entries[0].sequenceNumber} entries={entries} />
        ))}
        {groupItems(waitingUploads, (upload) => upload.ownerId).map((uploads) => (
          <SyncRow
            key={uploads[0].ownerId}
            title={uploads[0].title}
            subtitle={t('waiting.files', { count: uploads.length })}
            leading={<IconTile icon={CloudUploadIcon} className="h-12 w-12" />}
          />
        ))}
      </ListGroup>
    </LabeledGroup>
  )
}
