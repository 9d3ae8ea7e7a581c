import { useQuery } from '@tanstack/react-query'
import { collection, type Firestore, getDocs, limit, query, where } from 'firebase/firestore'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'

import { useServices } from '@/services/services'
import type { TagScannerProps } from '@/services/tagScanner'
import { useSessionStore } from '@/state/sessionStore'
import { MenuButton, MenuNote, MenuSection, PANEL_STYLE } from '@dev/menu/menuControls'
import { createTagPayload } from '@domain/equipment/tag/tagPayload'
import type { Equipment } from '@domain/equipment/types'

const MAX_TAG_COUNT = 50
const SCAN_INTERVAL_MS = 250

interface QrCode {
  label: string
  detail: string
  text: string
}

const UNRELATED_CODES: QrCode[] = [
  { label: 'Web address', detail: 'example.com/manual', text: 'https://example.com/manual' },
  {
    label: 'Foreign tag',
    detail: 'Another organisation',
    text: createTagPayload('7c1d4e52-93ab-4f60-8d27-5be0a6c3f914')
  }
]

async function fetchTagCodes(firestore: Firestore, orgId: string | null): Promise<QrCode[]> {
  const snapshot = await getDocs(
    query(collection(firestore, 'equipment'), where('orgId', '==', orgId), limit(MAX_TAG_COUNT))
  )
  if (snapshot.empty && snapshot.metadata.fromCache) throw new Error('Firestore is unreachable')
  return snapshot.docs
    .map((document) => document.data() as Equipment)
    .map(({ id, tagCode, name }) => ({ label: tagCode, detail: name, text: createTagPayload(id) }))
    .sort((first, second) => first.label.localeCompare(second.label))
}

/** The selected code stays in view, so it is reported repeatedly, as a camera reports it. */
export function FakeTagScanner({ onScan }: TagScannerProps): ReactNode {
  const { firestore } = useServices()
  const orgId = useSessionStore(({ session }) => ('user' in session ? session.user.orgId : null))
  const tagCodes = useQuery({
    queryKey: ['fakeTagScanner', orgId],
    queryFn: () => fetchTagCodes(firestore, orgId),
    staleTime: 0
  })
  const [visibleText, setVisibleText] = useState<string | null>(null)
  const reportScan = useEffectEvent(onScan)

  useEffect(() => {
    if (visibleText === null) return
    reportScan(visibleText)
    const timer = setInterval(() => reportScan(visibleText), SCAN_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [visibleText])

  return (
    <div style={{ ...PANEL_STYLE, position: 'absolute', inset: 0, padding: '96px 16px 240px' }}>
      <MenuSection title="Simulated camera: choose a code to point at">
        {[...(tagCodes.data ?? []), ...UNRELATED_CODES].map(({ label, detail, text }) => (
          <MenuButton
            key={text}
            label={label}
            detail={detail}
            isSelected={text === visibleText}
            onClick={() => setVisibleText(text === visibleText ? null : text)}
          />
        ))}
        {!tagCodes.data && <MenuNote>Your tags are listed once the server answers.</MenuNote>}
      </MenuSection>
    </div>
  )
}
