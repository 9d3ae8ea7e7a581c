import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon'
import Logout03Icon from '@hugeicons/core-free-icons/Logout03Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DeleteAccountSheet } from '@/components/auth/DeleteAccountSheet'
import { SignOutSheet } from '@/components/auth/SignOutSheet'
import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['settings', 'auth'])
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null)
  return (
    <LabeledGroup label={t('account')}>
      <ListGroup>
        <ListRow
          title={t('auth:signOut.action')}
          leading={<IconTile icon={Logout03Icon} />}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title={t('auth:deleteAccount.action')}
          titleColor="danger"
          leading={<IconTile icon={Delete02Icon} tone="danger" />}
          trailing={null}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </LabeledGroup>
  )
}
