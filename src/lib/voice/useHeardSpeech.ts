import { useEffect, useState } from 'react'

const HEARD_DURATION_MS = 4000

export interface HeardSpeech {
  text: string
  isCommand: boolean
}

/** Holds the latest utterance for as long as it is shown. */
export function useHeardSpeech(): [HeardSpeech | null, (heard: HeardSpeech) => void] {
  const [heard, setHeard] = useState<HeardSpeech | null>(null)

  useEffect(() => {
    if (!heard) return
    const timer = setTimeout(() => setHeard(null), HEARD_DURATION_MS)
    return () => clearTimeout(timer)
  }, [heard])

  return [heard, setHeard]
}
