import { type QueryClient, type QueryKey, skipToken, useQuery } from '@tanstack/react-query'

import type { Message } from '@domain/messages/types'

function getQueryKey(jobId: string): QueryKey {
  return ['sentMessages', jobId]
}

export function addSentMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<Message[]>(getQueryKey(message.jobId), (messages = []) => [
    ...messages.filter(({ id }) => id !== message.id),
    message
  ])
}

/** The messages that the server has acknowledged, which a listener may report much later. */
export function useSentMessages(jobId: string): Message[] {
  return useQuery<Message[]>({ queryKey: getQueryKey(jobId), queryFn: skipToken }).data ?? []
}
