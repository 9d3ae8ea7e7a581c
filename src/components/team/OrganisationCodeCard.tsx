import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { LoadableView } from '@/components/core/LoadableView'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { useLayout } from '@/lib/layout/useLayout'
import { useCallable } from '@/lib/query/useCallable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { replaceInviteCodeCallable } from '@domain/team/callables'
import type { Organisation } from '@domain/team/types'

import { InviteCodeBox } from './InviteCodeBox'

export function OrganisationCodeCard(): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'organisationCode' })
  const organisation = useLiveDocument<Organisation>('organisations', useCurrentUser().orgId)
  const { isTextLarge } = useLayout()
  const [isConfirming, setIsConfirming] = useState(false)
  const replaceRequest = useCallable(replaceInviteCodeCallable, {
    onSuccess() {
      setIsConfirming(false)
      showToast({ message: t('replaced') })
    }
  })

  return (
    <LoadableView loadable={organisation} skeletonRowCount={1}>
      {({ inviteCode }) => (
        <Card role="group" aria-label={t('title')} className="gap-3">
          <InviteCodeBox code={inviteCode} />
          <View className={isTextLarge ? 'gap-3' : 'flex-row items-center justify-between gap-3'}>
            <Text variant="caption" color="foreground-muted" className="shrink">
              {t('message')}
            </Text>
            <Button
              variant="secondary"
              label={t('replace')}
              onPress={() => setIsConfirming(true)}
            />
          </View>
          {isConfirming && (
            <ConfirmSheet
              title={t('replaceTitle')}
              message={t('replaceMessage')}
              confirm={{
                label: t('replaceConfirm'),
                isLoading: replaceRequest.isPending,
                onPress: () => replaceRequest.mutate({})
              }}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </Card>
      )}
    </LoadableView>
  )
}
