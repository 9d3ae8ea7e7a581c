const CLOCK_TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?(\d\d))?(?::00)?\s*(?:h|([ap])\.?\s?m\.?)?$/i

/** Converts text such as `9`, `0930`, `9.30` or `5 pm` to `HH:mm`. Returns null if it is invalid. */
export function parseClockTime(text: string): string | null {
  // Calendars put invisible direction marks around a time.
  const match = CLOCK_TIME_PATTERN.exec(text.replace(/\p{Cf}/gu, '').trim())
  if (!match) return null

  const [, hourText, minuteText = '00', meridiem] = match
  let hour = Number(hourText)
  if (meridiem) {
    if (hour < 1 || hour > 12) return null
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
  }
  if (hour > 23 || Number(minuteText) > 59) return null
  return `${String(hour).padStart(2, '0')}:${minuteText}`
}
