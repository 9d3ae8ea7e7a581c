import RulerIcon from '@hugeicons/core-free-icons/RulerIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import type { StepSectionProps } from '@/components/procedures/editor/editorProps'
import type { StepChanges } from '@domain/procedures/editor/types'
import { EVIDENCE_REQUIREMENTS, WARNING_LEVELS } from '@domain/procedures/types'

import { ReadingFields } from './ReadingFields'

export function StepRequirementFields({ session, step }: StepSectionProps): ReactNode {
  const { t } = useTranslation('editor')

  function editStep(changes: StepChanges): void {
    void session.dispatch({ type: 'editStep', stepId: step.id, changes })
  }

  return (
    <>
      <LabeledGroup label={t('form.warning')}>
        <SegmentedControl
          label={t('form.warning')}
          options={WARNING_LEVELS.map((value) => ({ value, label: t(`warning.${value}`) }))}
          value={step.warning}
          onChange={(warning) => editStep({ warning })}
        />
      </LabeledGroup>
      <LabeledGroup label={t('form.evidence')}>
        <SegmentedControl
          label={t('form.evidence')}
          options={EVIDENCE_REQUIREMENTS.map((value) => ({ value, label: t(`evidence.${value}`) }))}
          value={step.evidenceRequired}
          onChange={(evidenceRequired) => editStep({ evidenceRequired })}
        />
      </LabeledGroup>
      {step.reading ? (
        <ReadingFields session={session} step={step} onRemove={() => editStep({ reading: null })} />
      ) : (
        <Button
          variant="secondary"
          icon={RulerIcon}
          label={t('reading.add')}
          onPress={() => editStep({ reading: { unit: '', min: null, max: null } })}
        />
      )}
    </>
  )
}
