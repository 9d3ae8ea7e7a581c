import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import CloudDownloadIcon from '@hugeicons/core-free-icons/CloudDownloadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconText } from '@/components/core/IconText'
import { ProgressBar } from '@/components/core/ProgressBar'
import { Text } from '@/components/core/Text'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { DownloadView } from '@/lib/sync/download'

/** It can contain a button, so keep it out of a pressable. */
export function DownloadStatus({ download }: { download: DownloadView }): ReactNode {
  const { t } = useTranslation(['sync', 'common'])
  const { status, fraction, error, isRetrying, retry } = download
  const label = t(`downloads.${status}`, { percent: Math.round(fraction * 100) })

  switch (status) {
    case 'ready':
      return <IconText icon={CheckmarkCircle02Icon} color="success" text={label} />
    case 'waiting':
      return <IconText icon={CloudDownloadIcon} color="caution" text={label} />
    case 'downloading':
      return (
        <View className="gap-1.5">
          <IconText icon={CloudDownloadIcon} text={label} />
          <ProgressBar label={label} fraction={fraction} />
        </View>
      )
    case 'failed':
      return (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <View className="min-w-52 flex-1 gap-0.5">
            <IconText icon={Alert02Icon} color="caution" text={label} />
            <Text variant="caption" color="foreground-muted">
              {getErrorMessage(error)}
            </Text>
          </View>
          <Button
            variant="secondary"
            label={t('common:retry')}
            disabled={isRetrying}
            onPress={retry}
          />
        </View>
      )
  }
}
