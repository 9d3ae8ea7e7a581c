import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon'
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconSource } from '@/components/core/Icon'
import { IconButton } from '@/components/core/IconButton'

const ZOOM_STEP = 1.35

interface CornerAction {
  icon: IconSource
  label: string
  onPress(): void
}

/** A mode's two buttons, on either side of the mode switch. */
export function CornerButtons({ left, right }: Record<'left' | 'right', CornerAction>): ReactNode {
  return (
    <>
      <IconButton variant="overlay" className="absolute bottom-3 left-2.5" {...left} />
      <IconButton variant="overlay" className="absolute bottom-3 right-2.5" {...right} />
    </>
  )
}

export function ZoomButtons({ onZoom }: { onZoom(factor: number): void }): ReactNode {
  const { t } = useTranslation('viewer')
  return (
    <CornerButtons
      left={{ icon: MinusSignIcon, label: t('zoomOut'), onPress: () => onZoom(1 / ZOOM_STEP) }}
      right={{ icon: PlusSignIcon, label: t('zoomIn'), onPress: () => onZoom(ZOOM_STEP) }}
    />
  )
}
