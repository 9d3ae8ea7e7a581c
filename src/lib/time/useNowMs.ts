import { useEffect, useState } from 'react'

/** The current time, updated every `intervalMs`. */
export function useNowMs(intervalMs = 30_000): number {
  const [nowMs, setNowMs] = useState(Date.now)

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])

  return nowMs
}
