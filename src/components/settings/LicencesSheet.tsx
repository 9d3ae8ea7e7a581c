import { openURL } from 'expo-linking'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Sheet } from '@/components/core/Sheet'
import { showError } from '@/lib/feedback/toast'
import licences from '@/lib/settings/licences.json'

const PACKAGE_PAGE_URL = 'https://www.npmjs.com/package'

export function LicencesSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('settings')
  return (
    <Sheet title={t('about.licences')} onClose={onClose}>
      <ListGroup>
        {Object.entries(licences).map(([packageName, licence]) => (
          <ListRow
            key={packageName}
            role="link"
            title={packageName}
            subtitle={licence}
            onPress={() => openURL(`${PACKAGE_PAGE_URL}/${packageName}`).catch(showError)}
          />
        ))}
      </ListGroup>
    </Sheet>
  )
}
