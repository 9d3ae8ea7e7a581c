import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/core/ListRow'

interface SyncRowProps {
  title: string
  subtitle?: string
  leading: ReactNode
  children?: ReactNode
}

/** A list row that can show progress or a reason below its subtitle. */
export function SyncRow({ title, subtitle, leading, children }: SyncRowProps): ReactNode {
  const { t } = useTranslation('sync')
  return (
    <View className="flex-row items-start gap-3 px-4 py-3">
      {leading}
      <View className="min-h-12 flex-1 justify-center gap-1.5">
        <ListRow title={title || t('untitled')} subtitle={subtitle} className="min-h-0 p-0" />
        {children}
      </View>
    </View>
  )
}
