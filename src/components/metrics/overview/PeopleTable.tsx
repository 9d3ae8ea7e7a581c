import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { DIVIDER_CLASSES } from '@/components/metrics/Panel'
import { useLayout } from '@/lib/layout/useLayout'
import { useViewSize } from '@/lib/layout/useViewSize'
import {
  countVisibleColumns,
  formatCell,
  type PeopleColumn,
  type PeopleOrder,
  sortPeople,
  VALUE_COLUMN_WIDTH,
  VALUE_COLUMNS
} from '@/lib/metrics/peopleTable'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { PersonTotals } from '@domain/metrics/report'

/** Rows have a fixed height, because the names stay while the values scroll sideways. */
const MAX_FONT_SCALE = 1.25
const HEADER_CLASSES = `h-[52px] flex-row bg-surface-muted ${DIVIDER_CLASSES}`
const ROW_CLASSES = `h-14 flex-row items-center ${DIVIDER_CLASSES}`
const VALUE_CELL_STYLE = { width: VALUE_COLUMN_WIDTH }
const MIN_NAME_WIDTHS = { phone: 108, tablet: 160 }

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
        isName ? 'grow pl-4' : 'flex-row-reverse pr-4'
      )}
      style={isName ? undefined : VALUE_CELL_STYLE}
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
          className="pr-4 text-right"
          style={VALUE_CELL_STYLE}
        >
          {formatCell(column, person.totals) ?? '–'}
        </Text>
      ))}
    </View>
  )
}

interface PeopleTableProps {
  people: PersonTotals[]
  onOpenPerson(userId: string): void
}

export function PeopleTable({ people, onOpenPerson }: PeopleTableProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isTablet } = useLayout()
  const { size, onLayout } = useViewSize()
  const [order, setOrder] = useState<PeopleOrder>({ column: 'jobsCompleted', isDescending: true })
  const sortedPeople = useMemo(() => sortPeople(people, order), [people, order])
  const minNameWidth = isTablet ? MIN_NAME_WIDTHS.tablet : MIN_NAME_WIDTHS.phone
  const visibleColumnCount = countVisibleColumns((size?.width ?? 0) - minNameWidth)

  return (
    <View onLayout={onLayout}>
      {size && visibleColumnCount < VALUE_COLUMNS.length && (
        <Text aria-hidden variant="caption" color="foreground-muted" className="-mt-2.5 px-4 pb-3">
          {t('people.scrollHint')}
        </Text>
      )}
      <View className="flex-row">
        <View className="flex-1">
          <View className={HEADER_CLASSES}>
            <ColumnHeader column="userName" order={order} onChange={setOrder} />
          </View>
          {sortedPeople.map((person) => (
            <NameCell
              key={person.userId}
              person={person}
              onPress={() => onOpenPerson(person.userId)}
            />
          ))}
        </View>
        <ScrollView
          horizontal
          snapToInterval={VALUE_COLUMN_WIDTH}
          decelerationRate="fast"
          style={{ flexGrow: 0, width: visibleColumnCount * VALUE_COLUMN_WIDTH }}
        >
          <View>
            <View className={HEADER_CLASSES}>
              {VALUE_COLUMNS.map((column) => (
                <ColumnHeader key={column} column={column} order={order} onChange={setOrder} />
              ))}
            </View>
            {sortedPeople.map((person) => (
              <ValueRow key={person.userId} person={person} />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  )
}
