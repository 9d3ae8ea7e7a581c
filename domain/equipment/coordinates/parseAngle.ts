/** One coordinate as it was written, before any range check. */
export interface Angle {
  /** `+`, `-` or empty. */
  sign: string
  /** `N`, `S`, `E`, `W` or empty. */
  hemisphere: string
  degrees: number
  minutes: number
  seconds: number
}

const NUMBER = '(\\d+(?:[.,]\\d+)?)'
const ANGLE_PATTERN = /^(?:([NSEW]) ?)?([+-]?)(\d.*?)(?: ?([NSEW]))?$/
/** `51° 55' 12"` */
const SYMBOL_NOTATION_PATTERN = new RegExp(
  `^${NUMBER}(?: ?°(?: ?${NUMBER}(?: ?'(?: ?${NUMBER}(?: ?")?)?)?)?)?$`
)
/** `51 55 12` or `51:55:12`; only a hemisphere letter shows where such an angle ends. */
const PLAIN_NOTATION_PATTERN = new RegExp(`^${NUMBER}[ :]${NUMBER}(?:[ :]${NUMBER})?$`)

/** `text` is upper case, with single spaces and ASCII signs and quotes. */
export function parseAngle(text: string): Angle | null {
  const [, prefix = '', sign = '', magnitude = '', suffix = ''] = ANGLE_PATTERN.exec(text) ?? []
  if (prefix && suffix) return null

  const hemisphere = prefix || suffix
  const match =
    SYMBOL_NOTATION_PATTERN.exec(magnitude) ??
    (hemisphere ? PLAIN_NOTATION_PATTERN.exec(magnitude) : null)
  if (!match) return null

  const components = match.slice(1).filter(Boolean)
  const hasInnerFraction = components.slice(0, -1).some((component) => /[.,]/.test(component))
  if (hasInnerFraction) return null

  const [degrees = 0, minutes = 0, seconds = 0] = components.map((component) =>
    Number(component.replace(',', '.'))
  )
  return { sign, hemisphere, degrees, minutes, seconds }
}
