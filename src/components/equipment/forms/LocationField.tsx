import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { FormTextField } from '@/components/core/FormTextField'
import { WorldMap } from '@/components/equipment/WorldMap'
import type { SiteFormValues } from '@/lib/equipment/useSiteForm'
import { formatCoordinates, parseCoordinates } from '@domain/equipment/coordinates/parseCoordinates'

export function LocationField({ control }: { control: Control<SiteFormValues> }): ReactNode {
  const { t } = useTranslation(['equipment', 'errors'])
  const {
    field: { value, onChange },
    formState
  } = useController({ control, name: 'location' })
  const result = parseCoordinates(value)
  const coordinates = 'coordinates' in result ? result.coordinates : null
  const error = 'errorCode' in result ? t(`errors:${result.errorCode}`) : undefined
  const markers = coordinates
    ? [{ id: 'site', coordinates, accessibilityLabel: formatCoordinates(coordinates) }]
    : []

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="location"
        label={t('siteForm.location')}
        placeholder={t('siteForm.locationPlaceholder')}
        hint={t('siteForm.locationHint')}
        error={formState.isSubmitted ? error : undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Card className="overflow-hidden p-2">
        <WorldMap
          markers={markers}
          onPress={(tappedCoordinates) => onChange(formatCoordinates(tappedCoordinates))}
        />
      </Card>
    </View>
  )
}
