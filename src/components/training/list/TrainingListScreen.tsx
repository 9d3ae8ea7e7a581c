import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailPlaceholder } from '@/components/core/DetailPlaceholder'
import { IconTile } from '@/components/core/IconTile'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { PagedList } from '@/components/core/PagedList'
import { Screen } from '@/components/core/Screen'
import { SearchField } from '@/components/core/SearchField'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { SplitView } from '@/components/core/SplitView'
import { TrainingDetailScreen } from '@/components/training/detail/TrainingDetailScreen'
import { NoProceduresState } from '@/components/training/NoProceduresState'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useDetailSelection } from '@/lib/navigation/useDetailSelection'
import { useProcedureList } from '@/lib/procedures/useProcedureList'
import { mapLoadable } from '@/lib/query/loadable'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'
import { useNowMs } from '@/lib/time/useNowMs'
import { useMyAssignments } from '@/lib/training/useAssignments'
import { sortAssignments } from '@domain/training/assignment'

import { AssignedList } from './AssignedList'
import { PracticeCard } from './PracticeCard'

const SECTIONS = ['assigned', 'practice'] as const
type Section = (typeof SECTIONS)[number]

function TeamTrainingLink(): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'team' })
  return (
    <ListGroup className="mb-1">
      <ListRow
        title={t('title')}
        subtitle={t('description')}
        leading={<IconTile icon={UserGroupIcon} />}
        onPress={() => router.navigate('/training/team')}
      />
    </ListGroup>
  )
}

export function TrainingListScreen(): ReactNode {
  const { t } = useTranslation('training')
  const isManager = useHasRole('manager')
  const nowMs = useNowMs()
  const [section, setSection] = useState<Section>('assigned')
  const [typedText, setTypedText] = useState('')
  const searchText = useDebouncedValue(typedText)
  const isPractice = section === 'practice'

  const assignments = mapLoadable(useMyAssignments(), (items) => sortAssignments(items, nowMs))
  const procedures = useProcedureList({ status: 'published', equipmentId: undefined, searchText })
  const { selectedId, openDetail } = useDetailSelection({
    basePath: '/training',
    firstId: isPractice ? procedures.data?.items[0]?.id : assignments.data?.[0]?.procedureId,
    filterKey: `${section}/${searchText}`
  })

  const toolbar = (
    <>
      {isManager && <TeamTrainingLink />}
      <SegmentedControl<Section>
        label={t('list.sectionLabel')}
        options={SECTIONS.map((value) => ({ value, label: t(`list.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {isPractice && (
        <SearchField label={t('list.search')} value={typedText} onChangeText={setTypedText} />
      )}
    </>
  )
  const list = (
    <Screen
      isDestination
      isScrollable={false}
      title={t('title')}
      offlineMessage={t('offlineMessage')}
      toolbar={toolbar}
    >
      {isPractice ? (
        <PagedList
          list={procedures}
          extraData={selectedId}
          emptyState={<NoProceduresState isSearching={searchText !== ''} />}
          renderItem={(entry) => (
            <PracticeCard
              entry={entry}
              isSelected={entry.id === selectedId}
              onPress={() => openDetail(entry.id)}
            />
          )}
        />
      ) : (
        <AssignedList
          assignments={assignments}
          nowMs={nowMs}
          selectedId={selectedId}
          onOpen={openDetail}
          onShowPractice={() => setSection('practice')}
        />
      )}
    </Screen>
  )
  const detail = selectedId ? (
    <TrainingDetailScreen key={selectedId} procedureId={selectedId} />
  ) : (
    <DetailPlaceholder icon={DESTINATIONS.training.icon} message={t('list.noSelection')} />
  )
  return <SplitView list={list} detail={detail} />
}
