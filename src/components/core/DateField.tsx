import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatCalendarDate } from '@/lib/time/formatTime'

import { MonthCalendar } from './MonthCalendar'
import { PickerField } from './PickerField'
import { Sheet } from './Sheet'

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps {
  label: string
  date: string | null
  today: string
  error?: string
  className?: string
  onChange(date: string): void
}

export function DateField({ date, today, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation()
  const [isCalendarOpen, setIsCalendarOpen] = useState(false)
  return (
    <>
      <PickerField
        value={date && formatCalendarDate(date, 'EEE d MMM yyyy')}
        placeholder={t('calendar.chooseDate')}
        onPress={() => setIsCalendarOpen(true)}
        {...fieldProps}
      />
      {isCalendarOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsCalendarOpen(false)}>
          <MonthCalendar
            selectedDate={date}
            today={today}
            onSelect={(selectedDate) => {
              onChange(selectedDate)
              setIsCalendarOpen(false)
            }}
          />
        </Sheet>
      )}
    </>
  )
}
