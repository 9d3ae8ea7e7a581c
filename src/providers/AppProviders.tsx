import type { ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { i18n } from '@/lib/i18n/i18n'
import { type Services, ServicesContext } from '@/services/services'

import { LanguageProvider } from './LanguageProvider'
import { QueryProvider } from './QueryProvider'
import { ThemeProvider } from './ThemeProvider'

interface AppProvidersProps {
  services: Services
  children: ReactNode
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <LanguageProvider>
              <QueryProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </QueryProvider>
            </LanguageProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  )
}
