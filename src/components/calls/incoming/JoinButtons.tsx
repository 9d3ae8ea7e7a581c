import Call02Icon from '@hugeicons/core-free-icons/Call02Icon'
import CallEnd01Icon from '@hugeicons/core-free-icons/CallEnd01Icon'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { CallButton, type CallButtonProps } from '@/components/calls/CallButton'

type ButtonAction = Pick<CallButtonProps, 'label' | 'onPress'>

interface JoinButtonsProps {
  decline: ButtonAction
  join: ButtonAction
  isJoining: boolean
}

export function JoinButtons({ decline, join, isJoining }: JoinButtonsProps): ReactNode {
  return (
    <View className="flex-row justify-evenly gap-10 px-4 py-4">
      <CallButton
        size="large"
        variant="end"
        icon={CallEnd01Icon}
        disabled={isJoining}
        {...decline}
      />
      <CallButton size="large" variant="answer" icon={Call02Icon} isLoading={isJoining} {...join} />
    </View>
  )
}
