import type Joi from 'joi'
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  set,
  useForm,
  type UseFormReturn
} from 'react-hook-form'

import { i18n } from '@/lib/i18n/i18n'
import { VALIDATION_OPTIONS } from '@domain/common/schemas'

function getValidationMessage({ type, context }: Joi.ValidationErrorItem): string {
  switch (type) {
    case 'any.required':
    case 'string.base':
    case 'string.empty':
      return i18n.t('validation.required')
    case 'string.max':
      return i18n.t('validation.tooLong', { limit: context?.limit })
    case 'string.min':
      return i18n.t('validation.tooShort', { limit: context?.limit })
    case 'string.email':
      return i18n.t('validation.email')
    case 'string.inviteCode':
      return i18n.t('validation.inviteCode')
    case 'array.min':
      return i18n.t('validation.selectOne')
    default:
      return i18n.t('validation.invalid')
  }
}

/** A form validated by a domain schema. `handleSubmit` receives the converted values. */
export function useValidatedForm<Values extends FieldValues>(
  schema: Joi.ObjectSchema<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues,
    resolver(values) {
      const result = schema.validate(values, { ...VALIDATION_OPTIONS, abortEarly: false })
      if (!result.error) return { values: result.value, errors: {} }

      const errors: FieldErrors<Values> = {}
      for (const detail of result.error.details) {
        const message = getValidationMessage(detail)
        set(errors, detail.path.join('.'), { type: detail.type, message })
      }
      return { values: {}, errors }
    }
  })
}
