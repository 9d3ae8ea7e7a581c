import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCacheEquipment } from '@/lib/equipment/useCacheEquipment'
import { useCreateDraft } from '@/lib/procedures/drafts/useDrafts'
import { createReviewedDictation } from '@/lib/voice/createReviewedDictation'
import type { VoicePrompt } from '@/lib/voice/voiceScope'
import type { Equipment } from '@domain/equipment/types'

interface NewProcedurePrompt {
  prompt: VoicePrompt | null
  askForTitle(equipment: Equipment): void
}

/** Takes a dictated title, creates the draft and opens it in the editor. */
export function useNewProcedurePrompt(): NewProcedurePrompt {
  const { t } = useTranslation('handsFree')
  const createDraft = useCreateDraft()
  const cacheEquipment = useCacheEquipment()
  const [request, setRequest] = useState<{ equipment: Equipment; title: string | null } | null>(
    null
  )

  async function openNewDraft(equipment: Equipment, title: string): Promise<void> {
    await cacheEquipment(equipment)
    const procedureId = await createDraft({ equipmentId: equipment.id, title })
    setRequest(null)
    router.push(`/procedures/${procedureId}/editor`)
  }

  const prompt =
    request &&
    createReviewedDictation({
      draftId: `dictation/${request.equipment.id}/newProcedure`,
      title: t('start.titlePrompt', { tagCode: request.equipment.tagCode }),
      hint: t('start.titleHint'),
      text: request.title,
      setText: (text) => setRequest({ ...request, title: text?.replace(/\.$/, '') ?? null }),
      createReview: (title) => ({
        paragraphs: [{ text: title, variant: 'title' }, { text: t('start.titleAdvice') }],
        commands: { confirm: { runCommand: () => openNewDraft(request.equipment, title) } }
      }),
      cancelPrompt: () => setRequest(null)
    })
  return { prompt, askForTitle: (equipment) => setRequest({ equipment, title: null }) }
}
