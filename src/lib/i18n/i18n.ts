import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { englishResources } from './locales/english'
import { spanishResources } from './locales/spanish'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishResources
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { en: englishResources, es: spanishResources },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text literally. HTML exports escape their own values.
  interpolation: { escapeValue: false }
})
