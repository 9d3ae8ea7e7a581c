import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '@/components/core/Button'
import { Text } from '@/components/core/Text'
import { useIsOnline } from '@/state/connectionStore'

interface OnlineButtonProps extends Omit<ButtonProps, 'disabled'> {
  disabledReason?: string
}

/** A footer's main action that needs a connection. While it is disabled, it says why. */
export function OnlineButton({ disabledReason, ...props }: OnlineButtonProps): ReactNode {
  const { t } = useTranslation()
  const reason = useIsOnline() ? disabledReason : t('needsConnection')
  return (
    <>
      {reason !== undefined && (
        <Text variant="caption" color="foreground-muted" className="text-center">
          {reason}
        </Text>
      )}
      <Button size="large" disabled={reason !== undefined} {...props} />
    </>
  )
}
