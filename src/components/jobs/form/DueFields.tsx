import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon'
import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/core/Chip'
import { ChipRow } from '@/components/core/ChipRow'
import { DateField } from '@/components/core/DateField'
import { IconText } from '@/components/core/IconText'
import { TextField } from '@/components/core/TextField'
import type { JobFormValues } from '@/lib/jobs/jobForm'
import { parseClockTime } from '@/lib/jobs/parseClockTime'
import { getSiteDate, getTimeZoneCity, splitSiteTime } from '@/lib/time/siteDate'
import { useNowMs } from '@/lib/time/useNowMs'
import { formatSiteTime } from '@domain/common/siteTime'

interface DueFieldsProps {
  control: Control<JobFormValues>
  timeZone: string
}

/** The due date and time, both in the site's `timeZone`. */
export function DueFields({ control, timeZone }: DueFieldsProps): ReactNode {
  const { t } = useTranslation('jobBoard', { keyPrefix: 'form' })
  const nowMs = useNowMs()
  const { value: dueDate, onChange: setDueDate } = useController({ control, name: 'dueDate' }).field
  const { field: timeField, fieldState: timeState } = useController({ control, name: 'dueTime' })
  const { value: dueTime, onChange: setDueTime } = timeField

  const siteNow = formatSiteTime(nowMs, timeZone)
  const { date: today, clockTime: time } = splitSiteTime(siteNow)
  const dueClockTime = parseClockTime(dueTime)
  const isPast = dueDate !== null && dueClockTime !== null && `${dueDate}T${dueClockTime}` < siteNow
  const quickChoices = [
    { label: t('quickDates.today'), date: today },
    { label: t('quickDates.tomorrow'), date: getSiteDate(nowMs, timeZone, 1) },
    { label: t('quickDates.nextWeek'), date: getSiteDate(nowMs, timeZone, 7) },
    { label: t('quickDates.none'), date: null }
  ]

  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <DateField
          label={t('date')}
          date={dueDate}
          today={today}
          className="flex-[2]"
          onChange={setDueDate}
        />
        {dueDate !== null && (
          <TextField
            label={t('time')}
            value={dueTime}
            error={timeState.invalid ? t('timeInvalid') : undefined}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            className="flex-1"
            onChangeText={setDueTime}
            onBlur={() => setDueTime(dueClockTime ?? dueTime)}
          />
        )}
      </View>
      <ChipRow>
        {quickChoices.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === dueDate}
            onPress={() => setDueDate(date)}
          />
        ))}
      </ChipRow>
      <IconText
        icon={Globe02Icon}
        text={t('siteTime', { city: getTimeZoneCity(timeZone), time })}
      />
      {isPast && <IconText icon={Alert02Icon} text={t('pastDue')} color="caution" />}
    </View>
  )
}
