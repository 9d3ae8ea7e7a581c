import { i18n } from '@/lib/i18n/i18n'
import { PROCEDURE_TITLE_MAX_LENGTH } from '@domain/procedures/limits'
import { splitAtWordBoundary } from '@domain/procedures/splitText'

/** Marks `title` as a copy, and shortens it where the mark would exceed the title limit. */
export function createCopyTitle(title: string): string {
  const suffixLength = i18n.t('editor:conflict.copyTitle', { title: '' }).length
  const { head } = splitAtWordBoundary(title, PROCEDURE_TITLE_MAX_LENGTH - suffixLength)
  return i18n.t('editor:conflict.copyTitle', { title: head })
}
