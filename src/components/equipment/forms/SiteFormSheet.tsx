import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/core/FormTextField'
import { OnlineButton } from '@/components/core/OnlineButton'
import { RestoredDraftNotice } from '@/components/core/RestoredDraftNotice'
import { Sheet } from '@/components/core/Sheet'
import { useSiteForm } from '@/lib/equipment/useSiteForm'
import type { Site } from '@domain/equipment/types'

import { LocationField } from './LocationField'
import { TimeZoneField } from './TimeZoneField'

interface SiteFormSheetProps {
  /** Omit to add a site. */
  site?: Site
  onSaved?(siteId: string): void
  onClose(): void
}

export function SiteFormSheet({ site, onSaved, onClose }: SiteFormSheetProps): ReactNode {
  const { t } = useTranslation('equipment')
  const { control, draft, isSaving, submitForm } = useSiteForm(site, (siteId) => {
    closeForm()
    onSaved?.(siteId)
  })

  function closeForm(): void {
    draft.removeDraft()
    onClose()
  }

  return (
    <Sheet
      title={t(site ? 'editSite' : 'addSite')}
      hasUnsavedChanges={draft.hasChanges}
      footer={<OnlineButton label={t('siteForm.save')} isLoading={isSaving} onPress={submitForm} />}
      onClose={closeForm}
    >
      <RestoredDraftNotice draft={draft} />
      <FormTextField
        control={control}
        name="name"
        label={t('siteForm.name')}
        placeholder={t('siteForm.namePlaceholder')}
      />
      <TimeZoneField control={control} />
      <LocationField control={control} />
    </Sheet>
  )
}
