import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '@/components/core/Button'

export function ScanTagButton(props: Pick<ButtonProps, 'size' | 'className'>): ReactNode {
  const { t } = useTranslation('home')
  return (
    <Button
      variant="secondary"
      icon={QrCodeIcon}
      label={t('scanTag')}
      onPress={() => router.push('/scan')}
      {...props}
    />
  )
}
