import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/state/connectionStore'

/** The text that explains why an online-only action is disabled. Undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation()
  return useIsOnline() ? undefined : t('needsConnection')
}
