import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LoadableView } from '@/components/core/LoadableView'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { Text } from '@/components/core/Text'
import { ProcedureBadges } from '@/components/procedures/list/ProcedureBadges'
import { useHasColumns } from '@/lib/layout/useHasColumns'
import { useLayout } from '@/lib/layout/useLayout'
import type { ProcedureContent, VersionSelection } from '@/lib/procedures/useProcedureContent'
import type { Loadable } from '@/lib/query/loadable'
import type { Step } from '@domain/procedures/types'

import { ExpandableStep } from './ExpandableStep'
import { ProcedureFacts } from './ProcedureFacts'
import { ProcedureMap } from './ProcedureMap'
import { ProcedureNotices } from './ProcedureNotices'
import { VersionHistory, type VersionHistoryProps } from './VersionHistory'

const SECTIONS = ['steps', 'details', 'versions'] as const
type Section = (typeof SECTIONS)[number]

/** In a shorter window the map scrolls with the steps, to leave them room. */
const STICKY_MAP_MIN_WINDOW_HEIGHT = 740
const MAP_HEIGHTS = { phone: 250, tablet: 320, column: 480 }

interface ProcedureBodyProps extends VersionHistoryProps {
  content: Loadable<ProcedureContent>
}

export function ProcedureBody({
  content,
  summary,
  selection,
  onSelect
}: ProcedureBodyProps): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'detail' })
  const insets = useSafeAreaInsets()
  const { isTablet } = useLayout()
  const hasColumns = useHasColumns()
  const isMapSticky = useWindowDimensions().height >= STICKY_MAP_MIN_WINDOW_HEIGHT || hasColumns
  const stackedMapHeight = isTablet ? MAP_HEIGHTS.tablet : MAP_HEIGHTS.phone
  const listRef = useRef<FlashListRef<Step>>(null)
  const [section, setSection] = useState<Section>('steps')
  const [selectedStepId, setSelectedStepId] = useState<string | null>(null)
  const steps = section === 'steps' ? (content.data?.steps ?? []) : []

  function showStep(stepId: string): void {
    setSection('steps')
    setSelectedStepId(stepId)
    const index = steps.findIndex(({ id }) => id === stepId)
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: true })
  }

  function showVersion(nextSelection: VersionSelection): void {
    setSection('steps')
    onSelect(nextSelection)
    listRef.current?.scrollToTop()
  }

  function renderSection(): ReactNode {
    if (section === 'versions')
      return <VersionHistory summary={summary} selection={selection} onSelect={showVersion} />
    if (!content.data)
      return <LoadableView loadable={content} skeletonLayout="rows" skeletonRowCount={3} />
    if (section === 'details')
      return <ProcedureFacts summary={summary} prerequisites={content.data.prerequisites} />
    if (steps.length > 0) return null
    return (
      <Text color="foreground-muted" className="py-6 text-center">
        {t('noSteps')}
      </Text>
    )
  }

  const map = (
    <ProcedureMap
      content={content}
      selectedStepId={selectedStepId}
      height={hasColumns ? MAP_HEIGHTS.column : stackedMapHeight}
      onMarkerPress={showStep}
    />
  )
  const header = (
    <View className="gap-3 pb-3">
      {!isMapSticky && map}
      <ProcedureBadges summary={summary} />
      <ProcedureNotices summary={summary} selection={selection} onSelect={onSelect} />
      <SegmentedControl<Section>
        label={t('sectionLabel')}
        options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </View>
  )

  return (
    <View className={hasColumns ? 'flex-1 flex-row' : 'flex-1'}>
      {isMapSticky && <View className={hasColumns ? 'w-1/2 pl-4' : 'px-4 pb-3'}>{map}</View>}
      <FlashList
        ref={listRef}
        data={steps}
        extraData={selectedStepId}
        keyExtractor={({ id }) => id}
        renderItem={({ item: step }) => (
          <ExpandableStep
            step={step}
            isExpanded={step.id === selectedStepId}
            onPress={() => setSelectedStepId(step.id === selectedStepId ? null : step.id)}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<View className="pb-4">{renderSection()}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom }}
      />
    </View>
  )
}
