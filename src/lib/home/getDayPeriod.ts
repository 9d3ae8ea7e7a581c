const MORNING_START_HOUR = 4
const AFTERNOON_START_HOUR = 12
const EVENING_START_HOUR = 18

/** In the device's time zone. */
export function getDayPeriod(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(nowMs).getHours()
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening'
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon'
}
