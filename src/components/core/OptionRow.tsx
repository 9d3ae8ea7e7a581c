import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'

interface OptionRowProps extends Omit<ListRowProps, 'trailing'> {
  role: 'radio' | 'checkbox' | 'switch'
  isChecked: boolean
  onPress(): void
}

function Indicator({ role, isChecked }: Pick<OptionRowProps, 'role' | 'isChecked'>): ReactNode {
  if (role === 'switch') {
    return (
      <View
        className={mergeClasses(
          'h-8 w-[52px] justify-center rounded-full border-2 px-0.5',
          isChecked
            ? 'items-end border-primary bg-primary'
            : 'items-start border-foreground-muted bg-surface-muted'
        )}
      >
        <View
          className={mergeClasses(
            'rounded-full',
            isChecked ? 'h-6 w-6 bg-on-primary' : 'ml-1 h-4 w-4 bg-foreground-muted'
          )}
        />
      </View>
    )
  }
  return (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center border-2',
        role === 'radio' ? 'rounded-full' : 'rounded-md',
        isChecked ? 'border-primary bg-primary' : 'border-foreground-muted'
      )}
    >
      {isChecked && role === 'radio' && <View className="h-2 w-2 rounded-full bg-on-primary" />}
      {isChecked && role === 'checkbox' && <Icon icon={Tick02Icon} size={18} color="on-primary" />}
    </View>
  )
}

/** A radio button, checkbox or switch whose whole row is the touch target. */
export function OptionRow({ role, isChecked, ...props }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={
        <View className={props.disabled ? 'opacity-40' : 'opacity-100'}>
          <Indicator role={role} isChecked={isChecked} />
        </View>
      }
      {...props}
    />
  )
}
