import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/core/IconButton'
import { Text } from '@/components/core/Text'
import { useEquipment } from '@/lib/equipment/useEquipment'
import type { ProcedureListEntry } from '@/lib/procedures/useProcedureList'
import type { ProcedureColumns } from '@/lib/training/useProcedureColumns'

import { MatrixColumns } from './MatrixColumns'

function ColumnTitle({ entry }: { entry: ProcedureListEntry }): ReactNode {
  const equipment = useEquipment(entry.equipmentId).data
  return (
    <View className="flex-1 justify-end">
      <Text variant="captionStrong" numberOfLines={3} className="text-center">
        {entry.procedure?.title}
      </Text>
      <Text variant="mono" color="foreground-muted" numberOfLines={1} className="text-center">
        {equipment?.tagCode ?? ' '}
      </Text>
    </View>
  )
}

function ColumnPager({ columns }: { columns: ProcedureColumns }): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'team' })
  const { startIndex, entries, hasNextPage } = columns
  if (startIndex === 0 && !hasNextPage) return null

  const count = entries.length
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="outline"
        icon={ArrowLeft01Icon}
        label={t('previous')}
        disabled={startIndex === 0}
        onPress={columns.showPreviousPage}
      />
      <Text variant="caption" color="foreground-muted" className="flex-1 text-center">
        {t('columns', { count, from: startIndex + 1, to: startIndex + count })}
      </Text>
      <IconButton
        variant="outline"
        icon={ArrowRight01Icon}
        label={t('next')}
        disabled={!hasNextPage}
        onPress={columns.showNextPage}
      />
    </View>
  )
}

interface MatrixHeaderProps {
  columns: ProcedureColumns
  columnCount: number
}

export function MatrixHeader({ columns, columnCount }: MatrixHeaderProps): ReactNode {
  return (
    <View className="px-[11px] pt-1">
      <MatrixColumns
        heading={<ColumnPager columns={columns} />}
        entries={columns.entries}
        columnCount={columnCount}
        renderColumn={(entry) => <ColumnTitle entry={entry} />}
      />
    </View>
  )
}
