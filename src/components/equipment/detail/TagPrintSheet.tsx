import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon'
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Notice } from '@/components/core/Notice'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { useTagExport } from '@/lib/equipment/useTagExport'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { ThemeScope } from '@/providers/ThemeScope'
import { TAG_SIZE_MM } from '@domain/equipment/tag/tagImage'
import { renderTagDataUri } from '@domain/equipment/tag/tagPng'
import type { Equipment } from '@domain/equipment/types'

interface TagPrintSheetProps {
  equipment: Equipment
  onClose(): void
}

export function TagPrintSheet({ equipment, onClose }: TagPrintSheetProps): ReactNode {
  const { t } = useTranslation('equipment', { keyPrefix: 'tag' })
  const { id, name, tagCode } = equipment
  const { pendingAction, exportTag } = useTagExport(equipment)
  // Rendering blocks the JavaScript thread, so it runs after the sheet mounts and is cached.
  const imageUri = useFetchedData({ queryKey: ['tagImage', id], staleTimeMs: Infinity }, () =>
    Promise.resolve(renderTagDataUri(id))
  ).data
  const imageLabel = t('imageLabel', { tagCode })

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        size="large"
        icon={Share08Icon}
        label={t('share')}
        isLoading={pendingAction === 'share'}
        className="min-w-36 flex-1"
        onPress={() => exportTag('share')}
      />
      <Button
        size="large"
        icon={PrinterIcon}
        label={t('print')}
        isLoading={pendingAction === 'print'}
        className="min-w-36 flex-1"
        onPress={() => exportTag('print')}
      />
    </View>
  )

  return (
    <Sheet title={t('title', { tagCode })} footer={footer} onClose={onClose}>
      <ThemeScope scheme="light" className="items-center">
        <Card className="w-64 items-center">
          <View className="mb-2.5 aspect-square w-full bg-surface-muted">
            <Image
              alt={imageLabel}
              accessibilityLabel={imageLabel}
              source={imageUri}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <Text variant="mono" className="text-center text-[18px] leading-[24px]">
            {tagCode}
          </Text>
          <Text variant="caption" color="foreground-muted" numberOfLines={1}>
            {name}
          </Text>
        </Card>
      </ThemeScope>
      <Text variant="secondary" color="foreground-muted">
        {t('sizeNote', { sizeMm: TAG_SIZE_MM })}
      </Text>
      <Notice title={t('placementTitle')} message={t('placement.surface')} />
    </Sheet>
  )
}
