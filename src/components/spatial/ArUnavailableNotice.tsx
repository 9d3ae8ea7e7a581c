import type { ReactNode } from 'react'

import { Notice } from '@/components/core/Notice'
import type { ArSession } from '@/lib/spatial/useArSession'

import { useUnavailableContent } from './useUnavailableContent'

/** Explains on a 2D screen why the camera view is not offered. Renders nothing while it is. */
export function ArUnavailableNotice({ session }: { session: ArSession }): ReactNode {
  const content = useUnavailableContent(session)
  const tone = session.status.type === 'unsupported' ? 'neutral' : 'caution'
  return content && <Notice tone={tone} {...content} />
}
