import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { ListGroup } from '@/components/core/ListGroup'
import { OptionRow } from '@/components/core/OptionRow'
import { PagedList } from '@/components/core/PagedList'
import { SearchField } from '@/components/core/SearchField'
import { Sheet } from '@/components/core/Sheet'
import { Thumbnail } from '@/components/media/Thumbnail'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { type ProcedureListEntry, useProcedureList } from '@/lib/procedures/useProcedureList'
import { useProcedureSummary } from '@/lib/procedures/useProcedureSummary'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'

interface ProcedureOptionProps {
  entry: ProcedureListEntry
  isChecked: boolean
  onPress(): void
}

function ProcedureOption({ entry, ...rowProps }: ProcedureOptionProps): ReactNode {
  const summary = useProcedureSummary(entry.id, entry.procedure, { isPublishedOnly: true }).data
  const equipment = useEquipment(entry.equipmentId).data
  if (!summary) return null

  return (
    <ListGroup>
      <OptionRow
        role="radio"
        title={summary.title}
        subtitle={equipment && `${equipment.name} ${equipment.tagCode} · ${equipment.siteName}`}
        leading={<Thumbnail mediaKey={equipment?.coverMediaKey ?? null} className="h-12 w-12" />}
        {...rowProps}
      />
    </ListGroup>
  )
}

interface PublishedProcedurePickerSheetProps {
  selectedId: string | null
  onSelect(procedureId: string): void
  /** Also called after a choice. */
  onClose(): void
}

/** Searches by title and by equipment. */
export function PublishedProcedurePickerSheet({
  selectedId,
  onSelect,
  onClose
}: PublishedProcedurePickerSheetProps): ReactNode {
  const { t } = useTranslation(['jobBoard', 'common'])
  const [typedText, setTypedText] = useState('')
  const searchText = useDebouncedValue(typedText)
  const list = useProcedureList({ status: 'published', equipmentId: undefined, searchText })

  return (
    <Sheet title={t('form.chooseProcedure')} isScrollable={false} onClose={onClose}>
      <SearchField
        label={t('form.searchProcedures')}
        value={typedText}
        onChangeText={setTypedText}
        className="mx-4 mb-3"
      />
      <PagedList
        list={list}
        emptyState={
          <EmptyState
            icon={DESTINATIONS.procedures.icon}
            title={t(searchText ? 'common:noMatches.title' : 'common:nothingToChoose')}
            message={t(searchText ? 'common:noMatches.message' : 'form.noProcedures')}
          />
        }
        renderItem={(entry) => (
          <ProcedureOption
            entry={entry}
            isChecked={entry.id === selectedId}
            onPress={() => {
              onClose()
              onSelect(entry.id)
            }}
          />
        )}
      />
    </Sheet>
  )
}
