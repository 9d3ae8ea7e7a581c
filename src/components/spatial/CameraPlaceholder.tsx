import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/core/IconButton'
import { LoadableView } from '@/components/core/LoadableView'
import { Skeleton } from '@/components/core/Skeleton'
import { navigateBack } from '@/lib/navigation/navigateBack'
import type { Loadable } from '@/lib/query/loadable'

import { CameraLayout } from './CameraLayout'

export function CameraCloseButton(): ReactNode {
  const { t } = useTranslation()
  return (
    <IconButton variant="overlay" icon={Cancel01Icon} label={t('close')} onPress={navigateBack} />
  )
}

/** A camera screen whose data is loading, has failed or is not available offline. */
export function CameraPlaceholder({ loadable }: { loadable: Loadable<unknown> }): ReactNode {
  const isLoading = loadable.status === 'loading'
  return (
    <CameraLayout
      camera={!isLoading && <LoadableView loadable={loadable} />}
      leading={<CameraCloseButton />}
    >
      {isLoading && <Skeleton rowCount={1} />}
    </CameraLayout>
  )
}
