import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '@/components/core/Button'
import { describeEquipment } from '@/lib/equipment/equipmentQueries'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useCreateDraft } from '@/lib/procedures/drafts/useDrafts'
import { usePagedQuery } from '@/lib/query/usePagedQuery'

import { ProcedureFormSheet } from './ProcedureFormSheet'

interface NewProcedureButtonProps extends Pick<ButtonProps, 'variant'> {
  equipmentId?: string
}

/** Works offline. `equipmentId` preselects the equipment. With none to choose, it leads to that list. */
export function NewProcedureButton({
  equipmentId = '',
  variant
}: NewProcedureButtonProps): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'create' })
  const createDraft = useCreateDraft()
  const [isFormOpen, setIsFormOpen] = useState(false)
  // Stores the picker's first page, so that it has equipment to offer offline.
  const equipment = usePagedQuery(describeEquipment(), {
    isPersisted: true,
    isEnabled: equipmentId === ''
  })

  if (equipmentId === '' && equipment.data?.items.length === 0) {
    return (
      <Button
        variant={variant}
        size="large"
        icon={DESTINATIONS.equipment.icon}
        label={t('addEquipmentFirst')}
        onPress={() => router.navigate(DESTINATIONS.equipment.path)}
      />
    )
  }

  return (
    <>
      <Button
        variant={variant}
        size="large"
        icon={Add01Icon}
        label={t('action')}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && (
        <ProcedureFormSheet
          draftId={`newProcedure/${equipmentId}`}
          title={t('action')}
          submitLabel={t('confirm')}
          defaultValues={{ title: '', equipmentId }}
          createProcedure={createDraft}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  )
}
