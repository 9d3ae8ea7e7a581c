import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { TONE_STYLES } from '@/lib/theme/tokens'

import { useBlockerContent } from './useBlockerContent'

/** Says why "Complete step" is disabled. It is denser than `Notice`, to leave the camera clear. */
export function StepBlockerNotice({ run }: { run: JobRun }): ReactNode {
  const content = useBlockerContent(run)
  if (!content) return null

  const { tone, icon, title, message, action } = content
  const { color, containerClassName } = TONE_STYLES[tone]
  return (
    <View
      role="status"
      className={mergeClasses(
        'flex-row flex-wrap items-center justify-end gap-y-1 rounded-card p-1',
        containerClassName
      )}
    >
      <View className="min-h-12 min-w-24 flex-1 flex-row items-center gap-2.5 py-1.5 pl-2.5 pr-2">
        {icon && <Icon icon={icon} size={20} color={color} />}
        <View className="flex-1">
          <Text
            variant="heading"
            color={color}
            maxFontSizeMultiplier={1.4}
            className="text-[14px] leading-[19px]"
          >
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.4} numberOfLines={3}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button {...action} className={mergeClasses('px-3', action.className)} />}
    </View>
  )
}
