import { useTranslation } from 'react-i18next'

import { useMember } from '@/lib/team/useMember'

/** Undefined while loading or offline. An author may have deleted their account. */
export function useAuthorName(userId: string | undefined): string | undefined {
  const { t } = useTranslation('procedures')
  const member = useMember(userId)
  return member.status === 'error' ? t('detail.formerMember') : member.data?.displayName
}
