import type { CSSProperties, ReactNode } from 'react'

import { COLORS, FONT_FAMILIES } from '@/lib/theme/tokens'

import { type DevFlags, useDevSettings } from './devSettings'

// These are plain DOM elements, because the menu renders outside the app's providers.

const colors = COLORS.dark

export const PANEL_STYLE: CSSProperties = {
  background: colors.background,
  boxSizing: 'border-box',
  color: colors.foreground,
  colorScheme: 'dark',
  font: `13px/18px ${FONT_FAMILIES.sans}, sans-serif`,
  overflowY: 'auto'
}

export function MenuSection({
  title,
  children
}: {
  title: string
  children: ReactNode
}): ReactNode {
  return (
    <section style={{ margin: '0 auto 16px', maxWidth: 480 }}>
      <h2
        style={{
          font: `14px/20px ${FONT_FAMILIES['sans-semibold']}, sans-serif`,
          margin: '0 0 8px'
        }}
      >
        {title}
      </h2>
      <div style={{ display: 'grid', gap: 6, gridTemplateColumns: '1fr 1fr' }}>{children}</div>
    </section>
  )
}

export function MenuNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <p style={{ color: colors['foreground-muted'], gridColumn: '1 / -1', margin: 0 }}>{children}</p>
  )
}

interface MenuButtonProps {
  label: string
  detail?: string
  isSelected?: boolean
  onClick(): void
}

export function MenuButton({ label, detail, isSelected, onClick }: MenuButtonProps): ReactNode {
  const style: CSSProperties = {
    background: isSelected ? colors.primary : colors.surface,
    border: `1px solid ${colors.border}`,
    borderRadius: 12,
    color: isSelected ? colors['on-primary'] : colors.foreground,
    cursor: 'pointer',
    font: 'inherit',
    minHeight: 44,
    overflowWrap: 'anywhere',
    padding: '5px 12px',
    textAlign: 'left'
  }
  return (
    <button type="button" aria-pressed={isSelected} style={style} onClick={onClick}>
      {label}
      {detail && <span style={{ display: 'block', fontSize: 12, opacity: 0.75 }}>{detail}</span>}
    </button>
  )
}

export function FlagButton({ flag, label }: { flag: keyof DevFlags; label: string }): ReactNode {
  const isSet = useDevSettings((settings) => settings[flag])
  return (
    <MenuButton
      label={label}
      isSelected={isSet}
      onClick={() => useDevSettings.setState({ [flag]: !isSet })}
    />
  )
}
