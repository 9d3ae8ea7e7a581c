import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import { fromDateId, toDateId, useCalendar } from '@marceloterreiro/flash-calendar'
import { addMonths } from 'date-fns/addMonths'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import { formatCalendarDate, formatTimestamp } from '@/lib/time/formatTime'
import type { DateRange } from '@domain/common/dateRange'

import { IconButton } from './IconButton'
import { Text } from './Text'

/** Dates are `YYYY-MM-DD`. */
interface MonthCalendarProps {
  selectedDate: string | null
  /** The dates to highlight, including both bounds. */
  range?: DateRange
  today: string
  /** The dates on this side of `today` cannot be selected. Defaults to `past`. */
  disabledDates?: 'past' | 'future'
  onSelect(date: string): void
}

function DayButton({
  date,
  selectedDate,
  range,
  today,
  disabledDates = 'past',
  onSelect
}: MonthCalendarProps & { date: string }): ReactNode {
  const isSelected = date === selectedDate
  const isInRange = range !== undefined && date >= range.from && date <= range.to
  const isDisabled = disabledDates === 'past' ? date < today : date > today
  return (
    <Pressable
      role="radio"
      aria-label={formatCalendarDate(date, 'PPPP')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className={mergeClasses(
        'mx-px h-12 items-center justify-center rounded-control border active:opacity-70',
        date === today ? 'border-primary' : 'border-transparent',
        isDisabled && 'opacity-40',
        isInRange && 'bg-info-container',
        isSelected && 'bg-primary'
      )}
    >
      <Text
        variant="label"
        color={isSelected ? 'on-primary' : 'foreground'}
        maxFontSizeMultiplier={1.5}
      >
        {formatCalendarDate(date, 'd')}
      </Text>
    </Pressable>
  )
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { t } = useTranslation()
  const [monthId, setMonthId] = useState(props.selectedDate ?? props.today)
  const { weeksList, weekDaysList } = useCalendar({
    calendarMonthId: monthId,
    calendarFirstDayOfWeek: 'monday',
    getCalendarWeekDayFormat: (date) => formatTimestamp(date.getTime(), 'EEEEEE')
  })

  function changeMonth(monthOffset: number): void {
    setMonthId(toDateId(addMonths(fromDateId(monthId), monthOffset)))
  }

  return (
    <View className="gap-1 rounded-card border border-border bg-surface p-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ArrowLeft01Icon}
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <Text variant="heading" aria-live="polite" className="flex-1 text-center capitalize">
          {formatCalendarDate(monthId, 'LLLL yyyy')}
        </Text>
        <IconButton
          icon={ArrowRight01Icon}
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {weekDaysList.map((weekDay) => (
          <Text
            key={weekDay}
            variant="captionStrong"
            color="foreground-muted"
            maxFontSizeMultiplier={1.5}
            className="flex-1 text-center"
          >
            {weekDay}
          </Text>
        ))}
      </View>
      {/* The height of six weeks, so that the month buttons keep their position in a sheet. */}
      <View role="radiogroup" className="h-[288px] justify-around">
        {weeksList.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map(({ id, isDifferentMonth }) => (
              <View key={id} className="flex-1">
                {!isDifferentMonth && <DayButton date={id} {...props} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  )
}
