import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from './Button'
import { Overlay } from './Overlay'
import { SheetFrame } from './SheetFrame'
import { Text } from './Text'

interface ConfirmSheetProps {
  title: string
  message: string
  confirm: ButtonProps
  cancelLabel?: string
  children?: ReactNode
  onClose(): void
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  cancelLabel,
  children,
  onClose
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation()
  const footer = (
    <>
      <Button size="large" {...confirm} />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </>
  )
  return (
    <Overlay>
      <SheetFrame title={title} footer={footer} onClose={onClose}>
        <Text color="foreground-muted">{message}</Text>
        {children}
      </SheetFrame>
    </Overlay>
  )
}
