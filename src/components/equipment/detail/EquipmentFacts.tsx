import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon'
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconText } from '@/components/core/IconText'
import { IconTile } from '@/components/core/IconTile'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { formatTimeZone } from '@/lib/equipment/timeZones'
import { useSite } from '@/lib/equipment/useEquipment'
import type { Equipment } from '@domain/equipment/types'

import { TagPrintSheet } from './TagPrintSheet'

export function EquipmentFacts({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation('equipment')
  const site = useSite(equipment.siteId).data
  const [isTagOpen, setIsTagOpen] = useState(false)

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('tag.title', { tagCode: equipment.tagCode })}
          subtitle={equipment.tagLocation || t('tag.rowHint')}
          leading={<IconTile icon={QrCodeIcon} />}
          trailing={<IconText icon={PrinterIcon} text={t('tag.print')} color="primary" />}
          onPress={() => setIsTagOpen(true)}
        />
        {site && (
          <ListRow
            title={site.name}
            subtitle={formatTimeZone(site.timeZone)}
            leading={<IconTile icon={Location01Icon} />}
          />
        )}
      </ListGroup>
      {isTagOpen && <TagPrintSheet equipment={equipment} onClose={() => setIsTagOpen(false)} />}
    </>
  )
}
