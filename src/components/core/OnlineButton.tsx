import type { ReactNode } from 'react'

import { useOfflineReason } from '@/lib/sync/useOfflineReason'

import { Button, type ButtonProps } from './Button'
import { BAR_MAX_FONT_SCALE, Text } from './Text'

interface OnlineButtonProps extends Omit<ButtonProps, 'disabled'> {
  disabledReason?: string
}

/** A footer's main action that needs a connection. While it is disabled, it says why. */
export function OnlineButton({ disabledReason, ...props }: OnlineButtonProps): ReactNode {
  const reason = useOfflineReason() ?? disabledReason
  return (
    <>
      {reason !== undefined && (
        <Text
          variant="caption"
          color="foreground-muted"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="text-center"
        >
          {reason}
        </Text>
      )}
      <Button size="large" disabled={reason !== undefined} {...props} />
    </>
  )
}
