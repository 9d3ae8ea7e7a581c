import CallIcon from '@hugeicons/core-free-icons/CallIcon'
import VolumeHighIcon from '@hugeicons/core-free-icons/VolumeHighIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { OptionRow } from '@/components/core/OptionRow'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useCallAvailability } from '@/lib/settings/useCallAvailability'
import { useIsOnline } from '@/state/connectionStore'
import { usePreferencesStore } from '@/state/preferencesStore'

function CallAvailabilityRow(): ReactNode {
  const { t } = useTranslation(['settings', 'common'])
  const isOnline = useIsOnline()
  const { isAvailable, isLoading, toggleAvailability } = useCallAvailability()
  const hint = t(isAvailable ? 'work.availableHint' : 'work.unavailableHint')
  return (
    <OptionRow
      role="switch"
      title={t('work.available')}
      subtitle={isOnline ? hint : t('common:needsConnection')}
      leading={<IconTile icon={CallIcon} />}
      isChecked={isAvailable}
      disabled={!isOnline || isLoading}
      onPress={toggleAvailability}
    />
  )
}

export function WorkSection(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'work' })
  const { isAutoReadAloudOn } = usePreferencesStore()
  const isExpert = useHasRole('expert')
  return (
    <LabeledGroup label={t('label')}>
      <ListGroup>
        <OptionRow
          role="switch"
          title={t('readAloud')}
          subtitle={t('readAloudHint')}
          leading={<IconTile icon={VolumeHighIcon} />}
          isChecked={isAutoReadAloudOn}
          onPress={() => usePreferencesStore.setState({ isAutoReadAloudOn: !isAutoReadAloudOn })}
        />
        {isExpert && <CallAvailabilityRow />}
      </ListGroup>
    </LabeledGroup>
  )
}
