import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { ListGroup } from '@/components/core/ListGroup'
import { OptionRow } from '@/components/core/OptionRow'
import { Text } from '@/components/core/Text'
import type { ProcedureSummary } from '@/lib/procedures/procedureSummary'
import { useAuthorName } from '@/lib/procedures/useAuthorName'
import { useCanSeeUnpublished } from '@/lib/procedures/useCanSeeUnpublished'
import { useProcedureVersion, type VersionSelection } from '@/lib/procedures/useProcedureContent'
import { formatDateTime } from '@/lib/time/formatTime'

/** Each version is one document with all of its steps, so few are read at a time. */
const PAGE_SIZE = 5

interface VersionRowProps {
  summary: ProcedureSummary
  version: number
  isChecked: boolean
  onPress(): void
}

function VersionRow({ summary, version, ...rowProps }: VersionRowProps): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'versions' })
  const published = useProcedureVersion(summary.id, version).data
  const publisherName = useAuthorName(published?.publishedBy)

  const subtitle = published && (
    <>
      {[formatDateTime(published.publishedAt), publisherName].filter(Boolean).join(' · ')}
      {published.changeNote !== '' && (
        <Text variant="secondary">{`\n${published.changeNote}`}</Text>
      )}
    </>
  )

  return (
    <OptionRow
      role="radio"
      title={t(version === summary.version ? 'latestTitle' : 'title', { version })}
      subtitle={subtitle}
      {...rowProps}
    />
  )
}

export interface VersionHistoryProps {
  summary: ProcedureSummary
  selection: VersionSelection
  onSelect(selection: VersionSelection): void
}

export function VersionHistory({ summary, selection, onSelect }: VersionHistoryProps): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'versions' })
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE)
  const hasDraftRow =
    useCanSeeUnpublished() && (summary.version === 0 || summary.hasUnpublishedChanges)
  const versions = Array.from(
    { length: Math.min(summary.version, maxRowCount) },
    (_, index) => summary.version - index
  )

  return (
    <ListGroup>
      {hasDraftRow && (
        <OptionRow
          role="radio"
          title={t('draftTitle')}
          subtitle={t('draftDescription', { date: formatDateTime(summary.updatedAt) })}
          isChecked={selection === 'draft'}
          onPress={() => onSelect('draft')}
        />
      )}
      {versions.map((version) => (
        <VersionRow
          key={version}
          summary={summary}
          version={version}
          isChecked={selection === version}
          onPress={() => onSelect(version)}
        />
      ))}
      {summary.version > maxRowCount && (
        <Button
          variant="plain"
          label={t('showOlder')}
          onPress={() => setMaxRowCount(maxRowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  )
}
