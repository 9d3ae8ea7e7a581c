import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { EditorScreen } from '@/components/procedures/editor/EditorScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'

export default function EditorRoute(): ReactNode {
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>()
  return (
    <RoleGuard roles={['expert']}>
      <EditorScreen key={procedureId} procedureId={procedureId} />
    </RoleGuard>
  )
}
