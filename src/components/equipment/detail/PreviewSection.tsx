import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Notice } from '@/components/core/Notice'
import { Skeleton } from '@/components/core/Skeleton'
import { Text } from '@/components/core/Text'
import type { Loadable } from '@/lib/query/loadable'

export const PREVIEW_ROW_COUNT = 4

interface PreviewSectionProps<Item> {
  name: 'openJobs' | 'procedures' | 'history'
  /** More than `PREVIEW_ROW_COUNT` items add a "Show all" row. */
  items: Loadable<Item[]>
  renderRow(item: Item): ReactElement
  onShowAll(): void
}

/** The first rows of a list, with one-line empty, offline and error states. */
export function PreviewSection<Item>({
  name,
  items,
  renderRow,
  onShowAll
}: PreviewSectionProps<Item>): ReactNode {
  const { t } = useTranslation(['equipment', 'common'])

  function renderContent(): ReactNode {
    if (items.status === 'loading') return <Skeleton rowCount={1} />
    if (items.status === 'error') {
      return (
        <Notice
          tone="danger"
          title={t('common:loadFailed')}
          action={{ label: t('common:retry'), onPress: items.retry }}
        />
      )
    }
    if (!items.data?.length) {
      return (
        <Card>
          <Text variant="secondary" color="foreground-muted">
            {items.data ? t(`detail.${name}.empty`) : t('common:offline.notLoadedTitle')}
          </Text>
        </Card>
      )
    }
    return (
      <ListGroup>
        {items.data.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
        {items.data.length > PREVIEW_ROW_COUNT && (
          <Button variant="plain" label={t('detail.showAll')} onPress={onShowAll} />
        )}
      </ListGroup>
    )
  }

  return <LabeledGroup label={t(`detail.${name}.title`)}>{renderContent()}</LabeledGroup>
}
