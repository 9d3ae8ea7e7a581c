import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { BAR_MAX_FONT_SCALE } from './Text'
import { TextBox } from './TextBox'

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string
  value: string
  autoFocus?: boolean
  className?: string
  onChangeText(text: string): void
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <TextBox
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      inputClassName="px-2"
      leading={
        <View className="pl-3">
          <Icon icon={Search01Icon} size={20} color="foreground-muted" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={Cancel01Icon}
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  )
}
