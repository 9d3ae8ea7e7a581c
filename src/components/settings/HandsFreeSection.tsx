import CenterFocusIcon from '@hugeicons/core-free-icons/CenterFocusIcon'
import VrGlassesIcon from '@hugeicons/core-free-icons/VrGlassesIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { OptionRow } from '@/components/core/OptionRow'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { type Preferences, usePreferencesStore } from '@/state/preferencesStore'

const HANDS_FREE_MODES: Preferences['handsFreeMode'][] = ['auto', 'on', 'off']

export function HandsFreeSection(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'handsFree' })
  const preferences = usePreferencesStore()
  const isExpert = useHasRole('expert')
  return (
    <LabeledGroup label={t('label')}>
      <ListGroup>
        <View>
          <ListRow
            title={t('mode')}
            subtitle={t('modeHint')}
            leading={<IconTile icon={VrGlassesIcon} />}
          />
          <SegmentedControl
            label={t('mode')}
            value={preferences.handsFreeMode}
            options={HANDS_FREE_MODES.map((value) => ({ value, label: t(value) }))}
            className="mx-4 mb-3"
            onChange={(handsFreeMode) => usePreferencesStore.setState({ handsFreeMode })}
          />
        </View>
        {isExpert && (
          <OptionRow
            role="switch"
            title={t('dwell')}
            subtitle={t('dwellHint')}
            leading={<IconTile icon={CenterFocusIcon} />}
            isChecked={preferences.isDwellOn}
            onPress={() => usePreferencesStore.setState({ isDwellOn: !preferences.isDwellOn })}
          />
        )}
      </ListGroup>
    </LabeledGroup>
  )
}
