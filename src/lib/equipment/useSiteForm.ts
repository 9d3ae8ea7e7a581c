import Joi from 'joi'
import type { Control } from 'react-hook-form'

import { type FormDraftState, useStoredForm } from '@/lib/forms/useStoredForm'
import { useCallable } from '@/lib/query/useCallable'
import { saveSiteCallable } from '@domain/equipment/callables'
import { formatCoordinates, parseCoordinates } from '@domain/equipment/coordinates/parseCoordinates'
import { siteFormSchema } from '@domain/equipment/schemas'
import type { Site } from '@domain/equipment/types'

import { getSiteCoordinates } from './getSiteCoordinates'
import { getDeviceTimeZone } from './timeZones'

export interface SiteFormValues extends Pick<Site, 'name' | 'timeZone'> {
  /** Coordinates or a map link, as entered. */
  location: string
}

const siteFormValuesSchema = Joi.object<SiteFormValues>({
  name: siteFormSchema.extract('name'),
  timeZone: siteFormSchema.extract('timeZone'),
  location: Joi.string().allow('')
})

interface SiteFormState {
  control: Control<SiteFormValues>
  draft: FormDraftState
  isSaving: boolean
  submitForm(): void
}

export function useSiteForm(
  site: Site | undefined,
  onSaved: (siteId: string) => void
): SiteFormState {
  const coordinates = site && getSiteCoordinates(site)
  const draftId = `site/${site?.id ?? 'new'}`
  const { control, draft, handleSubmit, setFocus } = useStoredForm(draftId, siteFormValuesSchema, {
    name: site?.name ?? '',
    timeZone: site?.timeZone ?? getDeviceTimeZone() ?? '',
    location: coordinates ? formatCoordinates(coordinates) : ''
  })
  const saveSite = useCallable(saveSiteCallable, {
    onSuccess: (_response, { siteId }) => onSaved(siteId)
  })

  const submitForm = handleSubmit(async ({ location, ...fields }) => {
    const result = parseCoordinates(location)
    // `LocationField` shows the error.
    if ('errorCode' in result) return setFocus('location')
    const siteId = site?.id ?? (await draft.reserveSubmissionId())
    saveSite.mutate({ siteId, ...fields, ...(result.coordinates ?? { lat: null, lng: null }) })
  })

  return {
    control,
    draft,
    isSaving: saveSite.isPending,
    submitForm: () => void submitForm()
  }
}
