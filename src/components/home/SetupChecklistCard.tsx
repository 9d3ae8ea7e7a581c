import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { IconButton } from '@/components/core/IconButton'
import { ListRow } from '@/components/core/ListRow'
import { ProgressBar } from '@/components/core/ProgressBar'
import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import type { SetupChecklist, SetupStep } from '@/lib/home/useSetupChecklist'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { OwnRolesOffer } from './OwnRolesOffer'

interface SetupStepRowProps {
  step: SetupStep
  order: number
  isCurrent: boolean
}

function SetupStepRow({ step, order, isCurrent }: SetupStepRowProps): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'setup' })
  const { isTablet, isWide } = useLayout()
  const title = t(`steps.${step.name}.title`)
  const unfinishedVariant = isCurrent ? 'current' : 'pending'

  return (
    <ListRow
      title={title}
      aria-label={step.isDone ? t('stepDone', { title }) : undefined}
      titleColor={step.isDone ? 'foreground-muted' : 'foreground'}
      subtitle={isCurrent || isTablet ? t(`steps.${step.name}.hint`) : undefined}
      leading={<StepNumber order={order} variant={step.isDone ? 'done' : unfinishedVariant} />}
      trailing={isCurrent ? undefined : null}
      className={mergeClasses(
        'min-h-12 rounded-control px-2 py-2',
        isCurrent && 'bg-surface-muted',
        isTablet && 'min-h-16',
        isTablet && (isWide ? 'grow' : 'w-1/2')
      )}
      onPress={() => router.push(step.path)}
    />
  )
}

export function SetupChecklistCard({ checklist }: { checklist: SetupChecklist }): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'setup' })
  const { isTablet, isWide } = useLayout()
  const { steps, dismissChecklist } = checklist
  const currentStep = steps.find((step) => !step.isDone)
  const doneCount = steps.filter((step) => step.isDone).length
  const progressText = t('progress', { doneCount, stepCount: steps.length })

  return (
    <Card className={mergeClasses('p-0', isTablet && 'grow')}>
      <View className="gap-2.5 px-4 pt-3">
        <View className="flex-row items-center">
          <View className="flex-1">
            <Text role="heading" variant="title">
              {t('title')}
            </Text>
            <Text variant="caption" color="foreground-muted">
              {progressText}
            </Text>
          </View>
          <IconButton
            icon={Cancel01Icon}
            label={t('hide')}
            className="-mr-3"
            onPress={dismissChecklist}
          />
        </View>
        <ProgressBar label={progressText} fraction={doneCount / steps.length} />
      </View>
      <View
        className={mergeClasses(
          'grow px-2 pb-2 pt-3',
          isTablet && !isWide && 'flex-row flex-wrap content-start'
        )}
      >
        {steps.map((step, index) => (
          <SetupStepRow
            key={step.name}
            step={step}
            order={index + 1}
            isCurrent={step === currentStep}
          />
        ))}
      </View>
      <OwnRolesOffer />
    </Card>
  )
}
