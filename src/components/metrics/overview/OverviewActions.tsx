import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { ExportSheet } from '@/components/jobs/history/ExportSheet'
import { getDeviceTimeZone } from '@/lib/equipment/timeZones'
import { MAX_CSV_JOB_COUNT, useCsvExport } from '@/lib/jobs/history/export/useCsvExport'
import { describeHistory } from '@/lib/jobs/history/historyFilters'
import { useLayout } from '@/lib/layout/useLayout'
import type { Site } from '@domain/equipment/types'
import type { ReportPeriod } from '@domain/metrics/period'

interface ExportButtonProps {
  site: Site | undefined
  period: ReportPeriod
}

export function ExportButton({ site, period }: ExportButtonProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isTablet } = useLayout()
  const timeZone = site?.timeZone ?? getDeviceTimeZone() ?? 'UTC'
  const query = describeHistory({ scope: 'closed', siteId: site?.id, ...period.range }, timeZone)
  const csvExport = useCsvExport(query, period.today)
  const buttonProps = { icon: Download04Icon, label: t('export'), onPress: csvExport.startExport }

  return (
    <>
      {isTablet ? <Button variant="secondary" {...buttonProps} /> : <IconButton {...buttonProps} />}
      <ExportSheet
        kind="csv"
        description={t('exportDescription', { limit: MAX_CSV_JOB_COUNT })}
        control={csvExport}
      />
    </>
  )
}

export function NewJobButton(): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isTablet } = useLayout()
  return (
    <Button
      size={isTablet ? 'regular' : 'large'}
      icon={Add01Icon}
      label={t('newJob')}
      onPress={() => router.push('/jobs/new')}
    />
  )
}
