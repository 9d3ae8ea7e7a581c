import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import Factory01Icon from '@hugeicons/core-free-icons/Factory01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { DetailPlaceholder } from '@/components/core/DetailPlaceholder'
import { EmptyState } from '@/components/core/EmptyState'
import { NoMatchesState } from '@/components/core/NoMatchesState'
import { OnlineButton } from '@/components/core/OnlineButton'
import { PagedList } from '@/components/core/PagedList'
import { Screen } from '@/components/core/Screen'
import { SearchField } from '@/components/core/SearchField'
import { SplitView } from '@/components/core/SplitView'
import { EquipmentDetailScreen } from '@/components/equipment/detail/EquipmentDetailScreen'
import { EquipmentFormSheet } from '@/components/equipment/forms/EquipmentFormSheet'
import { SiteFormSheet } from '@/components/equipment/forms/SiteFormSheet'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { describeEquipment, SITES_QUERY } from '@/lib/equipment/equipmentQueries'
import { useCacheEquipment } from '@/lib/equipment/useCacheEquipment'
import { useSite } from '@/lib/equipment/useEquipment'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useDetailSelection } from '@/lib/navigation/useDetailSelection'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'

import { EquipmentCard } from './EquipmentCard'
import { SiteCard } from './SiteCard'
import { MAX_CHIP_COUNT, SiteChips } from './SiteChips'

type SheetName = 'addSite' | 'editSite' | 'addEquipment'

export function EquipmentListScreen(): ReactNode {
  const { t } = useTranslation(['equipment', 'common'])
  const isAdmin = useHasRole('admin')
  const canEditEquipment = useHasRole('admin', 'expert')
  const cacheEquipment = useCacheEquipment()
  const [sheetName, setSheetName] = useState<SheetName | null>(null)
  const [siteId, setSiteId] = useState<string>()
  const [typedText, setTypedText] = useState('')
  const searchText = useDebouncedValue(typedText)

  const sites = useLiveQuery(SITES_QUERY, { maxCount: MAX_CHIP_COUNT + 1, isPersisted: true }).data
  const site = useSite(siteId).data
  const list = usePagedQuery(describeEquipment(siteId), { searchText, isPersisted: true })
  const { selectedId, openDetail } = useDetailSelection({
    basePath: DESTINATIONS.equipment.path,
    firstId: list.data?.items[0]?.id,
    filterKey: JSON.stringify([siteId, searchText])
  })

  const hasNoSites = sites?.length === 0
  const onlySiteId = sites?.length === 1 ? sites[0]?.id : undefined
  const mainAction = hasNoSites ? 'addSite' : 'addEquipment'
  const canAdd = hasNoSites ? isAdmin : canEditEquipment
  const emptyReason = hasNoSites ? 'noSites' : 'noEquipment'
  const closeSheet = (): void => setSheetName(null)

  const toolbar = (
    <>
      <SearchField label={t('list.search')} value={typedText} onChangeText={setTypedText} />
      <SiteChips sites={sites ?? []} selectedId={siteId} onSelect={setSiteId} />
    </>
  )
  const emptyState = (
    <EmptyState
      icon={hasNoSites ? Factory01Icon : CubeIcon}
      title={t(`list.${emptyReason}.title`)}
      message={t(`list.${emptyReason}.${canAdd ? 'editorMessage' : 'readerMessage'}`)}
    />
  )
  const listScreen = (
    <Screen
      title={t('common:destinations.equipment')}
      isDestination
      isScrollable={false}
      actions={
        isAdmin &&
        !hasNoSites && (
          <Button
            variant="plain"
            label={t('addSite')}
            className="px-2"
            onPress={() => setSheetName('addSite')}
          />
        )
      }
      toolbar={!hasNoSites && toolbar}
      footer={
        canAdd &&
        sites && (
          <OnlineButton
            variant={selectedId ? 'secondary' : 'primary'}
            icon={Add01Icon}
            label={t(mainAction)}
            onPress={() => setSheetName(mainAction)}
          />
        )
      }
    >
      <PagedList
        list={list}
        header={
          site && (
            <SiteCard site={site} onEdit={isAdmin ? () => setSheetName('editSite') : undefined} />
          )
        }
        emptyState={searchText ? <NoMatchesState /> : emptyState}
        extraData={selectedId}
        renderItem={(equipment) => (
          <EquipmentCard
            equipment={equipment}
            isSelected={equipment.id === selectedId}
            onPress={() => {
              void cacheEquipment(equipment)
              openDetail(equipment.id)
            }}
          />
        )}
      />
    </Screen>
  )

  return (
    <>
      <SplitView
        list={listScreen}
        detail={
          selectedId ? (
            <EquipmentDetailScreen key={selectedId} equipmentId={selectedId} />
          ) : (
            <DetailPlaceholder icon={DESTINATIONS.equipment.icon} message={t('list.noSelection')} />
          )
        }
      />
      {sheetName === 'addSite' && <SiteFormSheet onSaved={setSiteId} onClose={closeSheet} />}
      {sheetName === 'editSite' && <SiteFormSheet site={site} onClose={closeSheet} />}
      {sheetName === 'addEquipment' && (
        <EquipmentFormSheet
          defaultSiteId={siteId ?? onlySiteId}
          onSaved={openDetail}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
