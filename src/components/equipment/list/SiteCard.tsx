import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/core/IconButton'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { WorldMap } from '@/components/equipment/WorldMap'
import { getSiteCoordinates } from '@/lib/equipment/getSiteCoordinates'
import { formatTimeZone } from '@/lib/equipment/timeZones'
import { formatCoordinates } from '@domain/equipment/coordinates/parseCoordinates'
import type { Site } from '@domain/equipment/types'

interface SiteCardProps {
  site: Site
  /** Omit for a user who cannot edit sites. */
  onEdit?(): void
}

export function SiteCard({ site, onEdit }: SiteCardProps): ReactNode {
  const { t } = useTranslation('equipment')
  const coordinates = getSiteCoordinates(site)

  return (
    <ListGroup>
      {coordinates && (
        <View className="px-8 py-2">
          <WorldMap
            markers={[
              { id: site.id, coordinates, accessibilityLabel: formatCoordinates(coordinates) }
            ]}
          />
        </View>
      )}
      <ListRow
        title={site.name}
        subtitle={formatTimeZone(site.timeZone)}
        trailing={
          onEdit && (
            <IconButton
              icon={PencilEdit02Icon}
              label={t('editSite')}
              className="-mr-2"
              onPress={onEdit}
            />
          )
        }
      />
    </ListGroup>
  )
}
