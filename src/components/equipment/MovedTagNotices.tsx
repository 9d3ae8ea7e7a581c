import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { MOVED_TAGS_QUERY } from '@/lib/equipment/equipmentQueries'
import { useLiveQuery } from '@/lib/query/useLiveQuery'

const MAX_NOTICE_COUNT = 2

/** Shows an expert which equipment has no AR until they re-align its tag. */
export function MovedTagNotices(): ReactNode {
  const { t } = useTranslation('equipment', { keyPrefix: 'tagMoved' })
  const isExpert = useHasRole('expert')
  const equipment = useLiveQuery(MOVED_TAGS_QUERY, {
    maxCount: MAX_NOTICE_COUNT,
    isEnabled: isExpert
  })
  if (!isExpert) return null

  return equipment.data?.map(({ id, name, siteName, tagCode }) => (
    <Notice
      key={id}
      tone="caution"
      title={t('homeTitle', { tagCode })}
      message={`${name} · ${siteName}`}
      action={{ label: t('homeAction'), onPress: () => router.push(`/equipment/${id}/realign`) }}
    />
  ))
}
