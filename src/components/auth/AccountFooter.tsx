import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Text } from '@/components/core/Text'

import { DeleteAccountSheet } from './DeleteAccountSheet'
import { SignOutSheet } from './SignOutSheet'

interface AccountFooterProps {
  email: string
  isSignOutPrimary?: boolean
  /** Set to false while the user's queues are not loaded, because they may hold unsent work. */
  canDelete?: boolean
}

export function AccountFooter({
  email,
  isSignOutPrimary = false,
  canDelete = true
}: AccountFooterProps): ReactNode {
  const { t } = useTranslation('auth')
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null)

  return (
    <>
      <Text variant="caption" color="foreground-muted" className="text-center">
        {t('signedInAs', { email })}
      </Text>
      <View className={isSignOutPrimary ? 'gap-1 pt-2' : 'flex-row flex-wrap justify-center'}>
        <Button
          variant={isSignOutPrimary ? 'primary' : 'plain'}
          size={isSignOutPrimary ? 'large' : 'regular'}
          label={t('signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        {canDelete && (
          <Button
            variant="plain"
            label={t('deleteAccount.action')}
            onPress={() => setOpenSheet('deleteAccount')}
          />
        )}
      </View>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </>
  )
}
