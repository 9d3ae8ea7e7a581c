import { type ReactNode, useLayoutEffect } from 'react'

import { i18n } from '@/lib/i18n/i18n'
import { useLanguage } from '@/lib/i18n/useLanguage'
import { useLanguageSync } from '@/lib/i18n/useLanguageSync'

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage()
  useLanguageSync()

  // A layout effect runs before the children's effects, which speak and name notification channels.
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language)
  }, [language])

  return children
}
