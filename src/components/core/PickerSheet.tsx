import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { QueryDescription } from '@/lib/query/organisationQuery'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'

import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { ListGroup } from './ListGroup'
import type { ListRowProps } from './ListRow'
import { OptionRow } from './OptionRow'
import { PagedList } from './PagedList'
import { SearchField } from './SearchField'
import { Sheet } from './Sheet'

export interface PickerProps<Item> {
  title: string
  selectedId?: string | null
  /** Allows several choices: `onSelect` toggles one, and the sheet stays open. */
  selectedIds?: string[]
  /** A first row that clears the choice, such as "All sites". */
  clearOption?: { label: string; onPress(): void }
  onSelect(item: Item): void
  /** Also called after a choice. */
  onClose(): void
}

interface PickerSheetProps<Item> extends PickerProps<Item> {
  query: QueryDescription<Item>
  isSearchable?: boolean
  /** Shown below the search field. */
  toolbar?: ReactNode
  emptyMessage: string
  describeItem(item: Item): Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'>
}

/** Chooses one document of a collection of any size. */
export function PickerSheet<Item extends { id: string; searchPrefixes?: string[] }>({
  title,
  query,
  isSearchable = true,
  toolbar,
  emptyMessage,
  selectedId,
  selectedIds,
  clearOption,
  describeItem,
  onSelect,
  onClose
}: PickerSheetProps<Item>): ReactNode {
  const { t } = useTranslation()
  const [typedText, setTypedText] = useState('')
  const searchText = useDebouncedValue(typedText)
  const list = usePagedQuery(query, { searchText, isPersisted: true })

  const clearRow = clearOption && (
    <ListGroup>
      <OptionRow
        role="radio"
        title={clearOption.label}
        isChecked={!selectedId}
        onPress={() => {
          onClose()
          clearOption.onPress()
        }}
      />
    </ListGroup>
  )

  const footer = selectedIds && <Button size="large" label={t('done')} onPress={onClose} />

  return (
    <Sheet title={title} footer={footer} isScrollable={false} onClose={onClose}>
      {isSearchable && (
        <SearchField
          label={t('search')}
          value={typedText}
          onChangeText={setTypedText}
          className="mx-4 mb-3"
        />
      )}
      {toolbar ? <View className="px-4 pb-3">{toolbar}</View> : null}
      <PagedList
        list={list}
        header={clearRow}
        emptyState={
          <EmptyState
            icon={Search01Icon}
            title={t(searchText ? 'noMatches.title' : 'nothingToChoose')}
            message={searchText ? t('noMatches.message') : emptyMessage}
          />
        }
        renderItem={(item) => (
          <ListGroup>
            <OptionRow
              role={selectedIds ? 'checkbox' : 'radio'}
              isChecked={selectedIds?.includes(item.id) ?? item.id === selectedId}
              onPress={() => {
                if (!selectedIds) onClose()
                onSelect(item)
              }}
              {...describeItem(item)}
            />
          </ListGroup>
        )}
      />
    </Sheet>
  )
}
