import { escape as escapeHtml } from 'html-escaper'

export interface Markup {
  html: string
}

/** Null, undefined and false render nothing. */
type MarkupValue = Markup | string | number | null | undefined | false | MarkupValue[]

function serializeValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) return ''
  if (Array.isArray(value)) return value.map(serializeValue).join('')
  return typeof value === 'object' ? value.html : escapeHtml(String(value))
}

/** A template tag that escapes every interpolated value except nested `Markup`. */
export function createMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: literals.map((literal, index) => literal + serializeValue(values[index])).join('')
  }
}
