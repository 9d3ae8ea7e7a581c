import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { Card } from '@/components/core/Card'
import { Notice } from '@/components/core/Notice'
import { Text } from '@/components/core/Text'
import type { ProcedureListEntry } from '@/lib/procedures/useProcedureList'
import { formatRoles } from '@/lib/team/formatRoles'
import { useNowMs } from '@/lib/time/useNowMs'
import { useMemberAssignments } from '@/lib/training/useAssignments'
import type { User } from '@domain/team/types'

import { MatrixCell } from './MatrixCell'
import { MatrixColumns } from './MatrixColumns'

interface MatrixRowProps {
  member: User
  entries: ProcedureListEntry[]
  columnCount: number
  onCellPress(procedureId: string): void
}

/** Reads only the assignments of its visible cells. */
export function MatrixRow({
  member,
  entries,
  columnCount,
  onCellPress
}: MatrixRowProps): ReactNode {
  const { t } = useTranslation()
  const nowMs = useNowMs()
  const procedureIds = entries.map(({ id }) => id)
  const assignments = useMemberAssignments(member.id, procedureIds)

  function renderCell({ id, procedure }: ProcedureListEntry): ReactNode {
    if (!assignments.data)
      return <View className="h-[52px] flex-1 rounded-control bg-surface-muted" />
    return (
      <MatrixCell
        memberName={member.displayName}
        procedureTitle={procedure?.title}
        assignment={assignments.data.find(({ procedureId }) => procedureId === id)}
        nowMs={nowMs}
        onPress={() => onCellPress(id)}
      />
    )
  }

  const heading = (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={member.displayName} size={36} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {member.displayName}
        </Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={1}>
          {formatRoles(member.roles)}
        </Text>
      </View>
    </View>
  )
  return (
    <Card className="gap-2 p-2.5">
      <MatrixColumns
        heading={heading}
        entries={entries}
        columnCount={columnCount}
        renderColumn={renderCell}
      />
      {assignments.status === 'error' && (
        <Notice
          tone="danger"
          title={t('loadFailed')}
          action={{ label: t('retry'), onPress: assignments.retry }}
        />
      )}
    </Card>
  )
}
