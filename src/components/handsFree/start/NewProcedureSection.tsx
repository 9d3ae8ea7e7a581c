import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeEquipment } from '@/lib/equipment/equipmentQueries'
import type { HudListItem } from '@/lib/handsFree/hudContent'
import { useNewProcedurePrompt } from '@/lib/handsFree/useNewProcedurePrompt'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { mapLoadable } from '@/lib/query/loadable'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import type { DictationPrompt } from '@/lib/voice/voiceScope'
import type { Equipment } from '@domain/equipment/types'

import { type SectionProps, SectionScreen } from './SectionScreen'

export function NewProcedureSection({ commands }: SectionProps): ReactNode {
  const { t } = useTranslation('handsFree')
  const [searchText, setSearchText] = useState('')
  const [isSearching, setIsSearching] = useState(false)
  const { prompt, askForTitle } = useNewProcedurePrompt()
  const pages = usePagedQuery(describeEquipment(), { searchText, isPersisted: true })

  function createItem(equipment: Equipment): HudListItem {
    return {
      id: equipment.id,
      title: `${equipment.tagCode} · ${equipment.name}`,
      detail: equipment.model,
      status: equipment.spatialMapId ? null : { text: t('start.notMapped'), color: 'caution' },
      selectItem: () => askForTitle(equipment)
    }
  }

  const searchPrompt: DictationPrompt = {
    type: 'dictation',
    title: t('start.searchTitle'),
    hint: t('start.searchHint'),
    submitText(text) {
      setSearchText(text)
      setIsSearching(false)
    },
    cancelPrompt: () => setIsSearching(false)
  }

  return (
    <SectionScreen
      heading={searchText ? t('start.searchResults', { searchText }) : t('start.chooseEquipment')}
      list={mapLoadable(pages, ({ items, loadNextPage }) => ({
        items: items.map(createItem),
        loadNextPage
      }))}
      emptyMessage={{
        icon: DESTINATIONS.equipment.icon,
        title: t('start.noEquipment'),
        advice: t('start.noEquipmentAdvice')
      }}
      prompt={isSearching ? searchPrompt : prompt}
      commands={{
        ...commands,
        search: { runCommand: () => setIsSearching(true) },
        clearSearch: searchText ? { runCommand: () => setSearchText('') } : undefined
      }}
      barNames={['search', 'clearSearch', 'showMyProcedures']}
    />
  )
}
