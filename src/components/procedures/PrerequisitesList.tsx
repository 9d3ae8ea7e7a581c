import HardHatIcon from '@hugeicons/core-free-icons/HardHatIcon'
import PackageIcon from '@hugeicons/core-free-icons/PackageIcon'
import Wrench01Icon from '@hugeicons/core-free-icons/Wrench01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { IconSource } from '@/components/core/Icon'
import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'
import { PREREQUISITE_CATEGORIES, type Prerequisites } from '@domain/procedures/types'

const CATEGORY_ICONS: Record<keyof Prerequisites, IconSource> = {
  protectiveEquipment: HardHatIcon,
  tools: Wrench01Icon,
  parts: PackageIcon
}

interface PrerequisitesListProps {
  prerequisites: Prerequisites
  /** Set to false where the screen or sheet already has the title "Before you start". */
  hasLabel?: boolean
}

/** Renders nothing if every list is empty. */
export function PrerequisitesList({
  prerequisites,
  hasLabel = true
}: PrerequisitesListProps): ReactNode {
  const { t } = useTranslation('jobs')
  const categories = PREREQUISITE_CATEGORIES.filter((name) => prerequisites[name].length > 0)
  if (categories.length === 0) return null

  const list = (
    <ListGroup>
      {categories.map((name) => (
        <View key={name} className="flex-row gap-3 px-4 py-3">
          <IconTile icon={CATEGORY_ICONS[name]} />
          <View className="flex-1 gap-0.5">
            <Text variant="captionStrong" color="foreground-muted">
              {t(`prerequisites.${name}`)}
            </Text>
            {prerequisites[name].map((item, index) => (
              <Text key={index} variant="secondary">
                {item}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </ListGroup>
  )
  return hasLabel ? <LabeledGroup label={t('prerequisites.title')}>{list}</LabeledGroup> : list
}
