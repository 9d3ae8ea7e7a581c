import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { type Preferences, usePreferencesStore } from '@/state/preferencesStore'

const THEMES: Preferences['theme'][] = ['system', 'light', 'dark']

export function ThemeSection(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' })
  const preferences = usePreferencesStore()
  return (
    <LabeledGroup label={t('label')}>
      <SegmentedControl
        label={t('label')}
        value={preferences.theme}
        options={THEMES.map((value) => ({ value, label: t(value) }))}
        onChange={(theme) => usePreferencesStore.setState({ theme })}
      />
    </LabeledGroup>
  )
}
