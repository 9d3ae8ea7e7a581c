import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import type { Auth } from 'firebase/auth'
import type Joi from 'joi'
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'

import { useValidatedForm } from '@/lib/forms/useValidatedForm'
import { useServices } from '@/services/services'

export interface AuthForm<Values extends FieldValues> {
  form: UseFormReturn<Values>
  request: UseMutationResult<void, unknown, Values>
  submitForm(): void
}

/** A form whose valid values go to Firebase Authentication through `sendRequest`. */
export function useAuthForm<Values extends FieldValues>(
  schema: Joi.ObjectSchema<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  sendRequest: (auth: Auth, values: Values) => Promise<void>
): AuthForm<Values> {
  const { auth } = useServices()
  const form = useValidatedForm(schema, defaultValues)
  const request = useMutation<void, unknown, Values>({
    mutationFn: (values) => sendRequest(auth, values)
  })

  function submitForm(): void {
    if (request.isPending) return
    request.reset()
    void form.handleSubmit((values) => request.mutate(values))()
  }

  return { form, request, submitForm }
}
