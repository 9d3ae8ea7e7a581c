import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { isVideoKey } from '@domain/media/mediaKey'

import { MediaViewer, type MediaViewerProps } from './MediaViewer'
import { Thumbnail } from './Thumbnail'

interface MediaButtonProps extends Omit<MediaViewerProps, 'onClose'> {
  className?: string
}

/** A thumbnail that opens its photo or video full screen. */
export function MediaButton({ className, ...viewerProps }: MediaButtonProps): ReactNode {
  const { t } = useTranslation('media')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(isVideoKey(viewerProps.mediaKey) ? 'openVideo' : 'openPhoto')}
        onPress={() => setIsOpen(true)}
        className="active:opacity-70"
      >
        <Thumbnail mediaKey={viewerProps.mediaKey} className={className} />
      </Pressable>
      {isOpen && <MediaViewer {...viewerProps} onClose={() => setIsOpen(false)} />}
    </>
  )
}
