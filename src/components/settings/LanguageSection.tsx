import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { setPendingLanguage, useLanguage } from '@/lib/i18n/useLanguage'
import { LANGUAGES } from '@domain/team/types'

export function LanguageSection(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'language' })
  const { id } = useCurrentUser()
  const language = useLanguage()
  return (
    <LabeledGroup label={t('label')}>
      <SegmentedControl
        label={t('label')}
        value={language}
        options={LANGUAGES.map((value) => ({ value, label: t('nativeName', { lng: value }) }))}
        onChange={(value) => setPendingLanguage(id, value)}
      />
    </LabeledGroup>
  )
}
