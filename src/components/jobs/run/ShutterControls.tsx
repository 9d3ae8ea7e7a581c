import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { IconButton } from '@/components/core/IconButton'
import { StatusPill } from '@/components/core/StatusPill'
import { showError } from '@/lib/feedback/toast'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useBackButton } from '@/lib/navigation/useBackButton'
import { useTheme } from '@/lib/theme/useTheme'

/** Takes an evidence photo through the running AR camera, which keeps its alignment. */
export function ShutterControls({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation(['jobRun', 'common'])
  const { colors } = useTheme()
  useBackButton(run.closeDialog)

  return (
    <View className="items-center gap-4 pb-4">
      <StatusPill label={t('evidence.shutterAdvice')} />
      <View className="flex-row items-center gap-10">
        <IconButton
          variant="overlay"
          icon={Cancel01Icon}
          label={t('common:cancel')}
          onPress={run.closeDialog}
        />
        <Pressable
          role="button"
          aria-label={t('evidence.shutter')}
          aria-busy={run.isCapturing}
          disabled={run.isCapturing}
          onPress={() => run.addPhoto().then(run.closeDialog, showError)}
          className="h-20 w-20 rounded-full border-4 border-foreground bg-scrim p-1 active:opacity-70"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-foreground">
            {run.isCapturing && <ActivityIndicator aria-hidden color={colors.background} />}
          </View>
        </Pressable>
        <View className="w-12" />
      </View>
    </View>
  )
}
