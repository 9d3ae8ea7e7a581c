import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { ProcedureBadges } from '@/components/procedures/list/ProcedureBadges'
import { type ProcedureListEntry, useProcedureList } from '@/lib/procedures/useProcedureList'
import { useProcedureSummary } from '@/lib/procedures/useProcedureSummary'
import { mapLoadable } from '@/lib/query/loadable'

import { PreviewSection } from './PreviewSection'

function ProcedureRow({ entry }: { entry: ProcedureListEntry }): ReactNode {
  const summary = useProcedureSummary(entry.id, entry.procedure).data
  if (!summary) return null

  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 px-4 py-3 active:bg-surface-muted"
      onPress={() => router.push(`/procedures/${entry.id}`)}
    >
      <View className="flex-1 gap-1">
        <Text variant="label">{summary.title}</Text>
        <ProcedureBadges summary={summary} />
      </View>
      <Icon icon={ArrowRight01Icon} size={20} color="foreground-muted" />
    </Pressable>
  )
}

export function ProceduresSection({ equipmentId }: { equipmentId: string }): ReactNode {
  const list = useProcedureList({ equipmentId, status: 'active', searchText: '' })

  return (
    <PreviewSection
      name="procedures"
      items={mapLoadable(list, ({ items }) => items)}
      renderRow={(entry) => <ProcedureRow key={entry.id} entry={entry} />}
      onShowAll={() => router.push(`/procedures?equipmentId=${equipmentId}`)}
    />
  )
}
