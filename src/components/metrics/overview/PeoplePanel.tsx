import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon'
import { router } from 'expo-router'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import {
  DIVIDER_CLASSES,
  Panel,
  PanelButton,
  PanelFootnote,
  PanelLoadState,
  PanelMessage
} from '@/components/metrics/Panel'
import { useLayout } from '@/lib/layout/useLayout'
import {
  formatCell,
  type PeopleColumn,
  type PeopleOrder,
  sortPeople,
  VALUE_COLUMNS
} from '@/lib/metrics/peopleTable'
import type { Loadable } from '@/lib/query/loadable'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { MetricsReport, PersonTotals } from '@domain/metrics/report'

const PAGE_SIZE = 10
/** Rows have a fixed height, because the names stay while the values scroll sideways. */
const MAX_FONT_SCALE = 1.25
const HEADER_CLASSES = `h-[52px] flex-row bg-surface-muted ${DIVIDER_CLASSES}`
const ROW_CLASSES = `h-14 flex-row items-center ${DIVIDER_CLASSES}`
const VALUE_CELL_CLASSES = 'w-[88px] grow pr-4'

interface ColumnHeaderProps {
  column: PeopleColumn
  order: PeopleOrder
  onChange(order: PeopleOrder): void
}

function ColumnHeader({ column, order, onChange }: ColumnHeaderProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const label = t(`people.columns.${column}`)
  const isSorted = order.column === column
  const isName = column === 'userName'
  return (
    <Pressable
      role="button"
      aria-label={t('people.sortBy', { column: label })}
      className={mergeClasses(
        'flex-row items-center gap-0.5 active:opacity-60',
        isName ? 'grow pl-4' : `${VALUE_CELL_CLASSES} flex-row-reverse`
      )}
      onPress={() => onChange({ column, isDescending: isSorted ? !order.isDescending : !isName })}
    >
      <Text
        variant="captionStrong"
        color={isSorted ? 'foreground' : 'foreground-muted'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-right"
      >
        {label}
      </Text>
      {isSorted && <Icon icon={order.isDescending ? ArrowDown01Icon : ArrowUp01Icon} size={14} />}
    </Pressable>
  )
}

function NameCell({ person, onPress }: { person: PersonTotals; onPress(): void }): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isTablet } = useLayout()
  const values = VALUE_COLUMNS.map((column) =>
    t('chart.valueLabel', {
      name: t(`people.columns.${column}`),
      value: formatCell(column, person.totals) ?? t('noData')
    })
  )
  return (
    <Pressable
      role="button"
      aria-label={[person.userName, ...values].join(', ')}
      className={`${ROW_CLASSES} gap-2.5 pl-4 active:bg-surface-muted`}
      onPress={() => onPress()}
    >
      {isTablet && <Avatar name={person.userName} size={32} />}
      <Text
        variant="label"
        color="primary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-[15px] leading-[20px]"
      >
        {person.userName}
      </Text>
    </Pressable>
  )
}

/** Hidden from screen readers, which get the values from `NameCell`. */
function ValueRow({ person }: { person: PersonTotals }): ReactNode {
  return (
    <View aria-hidden className={ROW_CLASSES}>
      {VALUE_COLUMNS.map((column) => (
        <Text
          key={column}
          variant="secondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`${VALUE_CELL_CLASSES} text-right`}
        >
          {formatCell(column, person.totals) ?? '–'}
        </Text>
      ))}
    </View>
  )
}

function PeopleTable({ siteId, report }: { siteId?: string; report: MetricsReport }): ReactNode {
  const { t } = useTranslation('dashboard')
  const [order, setOrder] = useState<PeopleOrder>({ column: 'jobsCompleted', isDescending: true })
  const [rowCount, setRowCount] = useState(PAGE_SIZE)
  const sortedPeople = useMemo(() => sortPeople(report.people, order), [report.people, order])
  const people = sortedPeople.slice(0, rowCount)
  if (people.length === 0) return <PanelMessage text={t('people.empty')} />

  function openHistory(userId: string): void {
    router.push({ pathname: '/history', params: { userId, siteId, ...report.period.range } })
  }

  return (
    <>
      <View className="flex-row">
        <View className="w-1/4 min-w-32">
          <View className={HEADER_CLASSES}>
            <ColumnHeader column="userName" order={order} onChange={setOrder} />
          </View>
          {people.map((person) => (
            <NameCell
              key={person.userId}
              person={person}
              onPress={() => openHistory(person.userId)}
            />
          ))}
        </View>
        <ScrollView horizontal className="flex-1" contentContainerClassName="grow">
          <View className="grow">
            <View className={HEADER_CLASSES}>
              {VALUE_COLUMNS.map((column) => (
                <ColumnHeader key={column} column={column} order={order} onChange={setOrder} />
              ))}
            </View>
            {people.map((person) => (
              <ValueRow key={person.userId} person={person} />
            ))}
          </View>
        </ScrollView>
      </View>
      {sortedPeople.length > rowCount && (
        <PanelButton label={t('showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
      <PanelFootnote text={t('people.definition')} />
    </>
  )
}

interface PeoplePanelProps {
  siteId: string | undefined
  report: Loadable<MetricsReport>
}

export function PeoplePanel({ siteId, report }: PeoplePanelProps): ReactNode {
  const { t } = useTranslation('dashboard')
  return (
    <Panel title={t('people.title')}>
      <PanelLoadState loadable={report} />
      {report.data && <PeopleTable siteId={siteId} report={report.data} />}
    </Panel>
  )
}
