import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { showError } from '@/lib/feedback/toast'
import { useServices } from '@/services/services'
import { createTagSheetHtml } from '@domain/equipment/tag/tagSheet'
import type { Equipment } from '@domain/equipment/types'

interface TagExport {
  pendingAction: 'print' | 'share' | null
  exportTag(action: 'print' | 'share'): void
}

const PLACEMENT_TOPICS = ['surface', 'visibility', 'finish'] as const

export function useTagExport(equipment: Equipment): TagExport {
  const { t } = useTranslation('equipment', { keyPrefix: 'tag' })
  const { documentExporter } = useServices()
  const { siteName } = equipment

  const { mutate, isPending, variables } = useMutation({
    mutationFn(action: 'print' | 'share') {
      const labels = {
        rulerCaption: t('rulerCaption'),
        placementTitle: t('placementTitle'),
        placementAdvice: PLACEMENT_TOPICS.map((topic) => t(`placement.${topic}`))
      }
      const html = createTagSheetHtml({ equipment, siteName, labels })
      if (action === 'print') return documentExporter.printHtml(html)
      const fileName = `${t('title', { tagCode: equipment.tagCode })}.pdf`
      return documentExporter.sharePdf({ html, fileName })
    },
    onError: showError
  })

  return { pendingAction: isPending ? variables : null, exportTag: mutate }
}
