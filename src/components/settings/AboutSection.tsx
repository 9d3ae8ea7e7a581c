import Constants from 'expo-constants'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Text } from '@/components/core/Text'

import { LicencesSheet } from './LicencesSheet'

export function AboutSection(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' })
  const [isShowingLicences, setIsShowingLicences] = useState(false)
  return (
    <LabeledGroup label={t('label')}>
      <ListGroup>
        <ListRow
          title={t('version')}
          trailing={<Text color="foreground-muted">{Constants.expoConfig?.version}</Text>}
        />
        <ListRow title={t('licences')} onPress={() => setIsShowingLicences(true)} />
      </ListGroup>
      {isShowingLicences && <LicencesSheet onClose={() => setIsShowingLicences(false)} />}
    </LabeledGroup>
  )
}
