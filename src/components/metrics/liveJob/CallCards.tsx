import Video01Icon from '@hugeicons/core-free-icons/Video01Icon'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { IconTile } from '@/components/core/IconTile'
import { Text } from '@/components/core/Text'
import { useActiveCalls } from '@/lib/calls/callQueries'
import { useCalls } from '@/lib/calls/useCalls'
import { showError } from '@/lib/feedback/toast'
import { formatRelativeTime } from '@/lib/time/formatTime'
import { useNowMs } from '@/lib/time/useNowMs'
import { useIsOnline } from '@/state/connectionStore'
import type { HelpCall } from '@domain/calls/types'

function CallCard({ call }: { call: HelpCall }): ReactNode {
  const { t } = useTranslation(['dashboard', 'common'])
  const calls = useCalls()
  const isOnline = useIsOnline()
  // A device clock that runs behind the server's must not show a start in the future.
  const nowMs = Math.max(useNowMs(1000), call.startedAt)
  const joining = useMutation({ mutationFn: () => calls.joinAsViewer(call), onError: showError })
  const status = call.status === 'active' ? 'active' : 'ringing'
  const detail = t(`call.${status}Detail`, {
    order: call.stepOrder,
    time: formatRelativeTime(call.startedAt, nowMs)
  })

  return (
    <Card className="flex-row flex-wrap items-center gap-3 py-3">
      <IconTile
        icon={Video01Icon}
        tone={status === 'active' ? 'danger' : 'info'}
        className="h-12 w-12 rounded-full"
      />
      <View className="min-w-44 flex-[100]">
        <Text variant="heading">
          {t(`call.${status}Title`, { caller: call.callerName, expert: call.expertName })}
        </Text>
        <Text variant="caption" color="foreground-muted">
          {isOnline ? detail : t('common:needsConnection')}
        </Text>
      </View>
      {status === 'active' && (
        <Button
          label={t('call.join')}
          disabled={!isOnline}
          isLoading={joining.isPending}
          className="grow"
          onPress={joining.mutate}
        />
      )}
    </Card>
  )
}

/** One card for each call of the job that is ringing or in progress. */
export function CallCards({ jobId }: { jobId: string }): ReactNode {
  const jobCalls = useActiveCalls().data?.filter((call) => call.jobId === jobId)
  return jobCalls?.map((call) => <CallCard key={call.id} call={call} />)
}
