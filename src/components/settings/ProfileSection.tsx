import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { IconButton } from '@/components/core/IconButton'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useSaveDisplayName } from '@/lib/settings/useSaveDisplayName'
import { formatRoles } from '@/lib/team/formatRoles'
import { NAME_MAX_LENGTH } from '@domain/common/schemas'

export function ProfileSection(): ReactNode {
  const { t } = useTranslation(['settings', 'common'])
  const { displayName, email, roles } = useCurrentUser()
  const saveDisplayName = useSaveDisplayName()
  const [isEditing, setIsEditing] = useState(false)

  return (
    <LabeledGroup label={t('profile.label')}>
      <ListGroup>
        <View className="flex-row items-center gap-3 py-3 pl-4 pr-1.5">
          <Avatar name={displayName} size={48} />
          <View className="flex-1">
            <Text variant="heading">{displayName}</Text>
            <Text variant="caption" color="foreground-muted">
              {formatRoles(roles)}
            </Text>
          </View>
          <IconButton
            icon={PencilEdit02Icon}
            label={t('profile.changeName')}
            onPress={() => setIsEditing(true)}
          />
        </View>
        <Text selectable variant="caption" className="px-4 py-3">
          {email}
        </Text>
      </ListGroup>
      {isEditing && (
        <TextEntrySheet
          title={t('profile.changeName')}
          initialText={displayName}
          field={{
            label: t('profile.name'),
            characterLimit: NAME_MAX_LENGTH,
            multiline: false,
            autoCapitalize: 'words',
            autoComplete: 'name',
            enterKeyHint: 'done'
          }}
          submitButton={{ label: t('common:save') }}
          onSubmit={saveDisplayName}
          onClose={() => setIsEditing(false)}
        />
      )}
    </LabeledGroup>
  )
}
