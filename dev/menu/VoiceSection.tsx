import { type CSSProperties, type KeyboardEvent, type ReactNode, useState } from 'react'

import { COLORS } from '@/lib/theme/tokens'
import { turnHead } from '@dev/fakes/fakeMotionSensor'
import { sayText } from '@dev/fakes/fakeSpeech'

import { type DevSettings, useDevSettings } from './devSettings'
import { FlagButton, MenuButton, MenuNote, MenuSection } from './menuControls'

const TURN_DEG = 3

const HEAD_TURNS = [
  { label: 'Head left', yawDeg: -TURN_DEG, pitchDeg: 0 },
  { label: 'Head right', yawDeg: TURN_DEG, pitchDeg: 0 },
  { label: 'Head up', yawDeg: 0, pitchDeg: TURN_DEG },
  { label: 'Head down', yawDeg: 0, pitchDeg: -TURN_DEG }
]

const HEADSETS = [
  { model: 'realwear', label: 'RealWear', detail: 'Speech presses labels' },
  { model: 'vuzix', label: 'Vuzix', detail: 'Tab is the D-pad' }
] as const

const INPUT_STYLE: CSSProperties = {
  background: COLORS.dark.surface,
  border: `1px solid ${COLORS.dark.border}`,
  borderRadius: 12,
  color: 'inherit',
  font: 'inherit',
  gridColumn: '1 / -1',
  minHeight: 44,
  padding: '0 12px'
}

/** Reloads, because the app detects a headset at start-up. */
function selectHeadset(headsetModel: DevSettings['headsetModel']): void {
  useDevSettings.setState({ headsetModel, isArUnsupported: headsetModel !== null })
  window.location.assign('/')
}

export function VoiceSection(): ReactNode {
  const headsetModel = useDevSettings((settings) => settings.headsetModel)
  const [wasHeard, setWasHeard] = useState(true)

  function handleKeyDown({ key, currentTarget }: KeyboardEvent<HTMLInputElement>): void {
    if (key !== 'Enter') return
    setWasHeard(sayText(currentTarget.value.trim()))
    currentTarget.select()
  }

  return (
    <MenuSection title="Voice and headset">
      <input
        aria-label="Typed speech"
        placeholder="Type what you say, then press Enter"
        style={INPUT_STYLE}
        onKeyDown={handleKeyDown}
      />
      {!wasHeard && <MenuNote>Nothing was listening for that.</MenuNote>}
      {HEAD_TURNS.map(({ label, ...change }) => (
        <MenuButton key={label} label={label} onClick={() => turnHead(change)} />
      ))}
      {HEADSETS.map(({ model, ...labels }) => (
        <MenuButton
          key={model}
          {...labels}
          isSelected={model === headsetModel}
          onClick={() => selectHeadset(model === headsetModel ? null : model)}
        />
      ))}
      <FlagButton flag="isRecognizerMissing" label="No recogniser" />
    </MenuSection>
  )
}
