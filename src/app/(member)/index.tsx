import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'

import { HomeScreen } from '@/components/home/HomeScreen'
import { HANDS_FREE_PATH, useIsHandsFree } from '@/lib/handsFree/handsFreeMode'
import { useServices } from '@/services/services'

export default function HomeRoute(): ReactNode {
  const { headset } = useServices()
  const isHandsFree = useIsHandsFree()
  return headset && isHandsFree ? <Redirect href={HANDS_FREE_PATH} /> : <HomeScreen />
}
