import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { showToast } from '@/lib/feedback/toast'
import { useCallable } from '@/lib/query/useCallable'
import { setUserActiveCallable } from '@domain/team/callables'
import type { User } from '@domain/team/types'

/** Deactivates `member` after a confirmation, or reactivates them. */
export function MemberActivationButton({ member }: { member: User }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'member' })
  const { id: userId, displayName: name } = member
  const [isConfirming, setIsConfirming] = useState(false)
  const { mutate, isPending } = useCallable(setUserActiveCallable, {
    onSuccess(_response, { active }) {
      setIsConfirming(false)
      showToast({ message: t(active ? 'reactivateDone' : 'deactivateDone', { name }) })
    }
  })

  return (
    <>
      {member.active ? (
        <Button
          variant="dangerOutline"
          size="large"
          label={t('deactivate')}
          className="grow"
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          variant="secondary"
          size="large"
          label={t('reactivate')}
          isLoading={isPending}
          className="grow"
          onPress={() => mutate({ userId, active: true })}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('deactivateTitle', { name })}
          message={t('deactivateMessage')}
          confirm={{
            label: t('deactivate'),
            variant: 'danger',
            isLoading: isPending,
            onPress: () => mutate({ userId, active: false })
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
