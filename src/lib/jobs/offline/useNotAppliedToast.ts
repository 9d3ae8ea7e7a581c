import { router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'

import { useJobsEngine } from './useJobsEngine'

/** Shows a toast when the server rejects any of the user's work. */
export function useNotAppliedToast(): void {
  const { t } = useTranslation(['sync', 'errors'])
  const { store } = useJobsEngine()

  useEffect(
    () =>
      store.subscribe(({ notAppliedWork }, previousState) => {
        const newItems = notAppliedWork.slice(previousState.notAppliedWork.length)
        if (!newItems[0]) return
        showToast({
          type: 'warning',
          message: t('notApplied.count', { count: newItems.length }),
          description: t(`errors:jobs.${newItems[0].rejectionReason}`),
          action: { label: t('view'), onPress: () => router.navigate('/settings/sync') }
        })
      }),
    [store, t]
  )
}
