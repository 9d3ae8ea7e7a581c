import { useMemo, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { listenToQuery } from '@/lib/query/listeners'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { createOrganisationQuery } from '@/lib/query/organisationQuery'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { useSubscription } from '@/lib/query/useSubscription'
import { useServices } from '@/services/services'
import { listMonths, type ReportPeriod } from '@domain/metrics/period'
import { listPeople, type PersonTotals } from '@domain/metrics/report'
import type { PersonMetrics } from '@domain/metrics/types'

import { describeMostActivePeople, describePersonMetrics } from './metricsQueries'

const FIRST_PAGE_SIZE = 10
const NEXT_PAGE_SIZE = 50
const NO_DOCUMENTS: PersonMetrics[] = []

interface LoadedPeople {
  people: PersonTotals[]
  hasNextPage: boolean
  loadNextPage(): void
}

/** Listens to every month of `period` for each of `userIds`. */
function usePersonMetrics(
  siteId: string | undefined,
  period: ReportPeriod,
  userIds: string[]
): Loadable<PersonMetrics[]> {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()
  const descriptions = describePersonMetrics(siteId, period.range, userIds)
  const isEnabled = descriptions.length > 0

  const documents = useSubscription<PersonMetrics[]>(
    { queryKey: ['queries', descriptions], isEnabled },
    ({ onData, onError }) => {
      const results = new Map<number, PersonMetrics[]>()
      const unsubscribes = descriptions.map((description, index) =>
        listenToQuery(createOrganisationQuery(firestore, orgId, description), {
          onData(result) {
            results.set(index, result)
            if (results.size === descriptions.length) onData([...results.values()].flat())
          },
          onError
        })
      )
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe())
    }
  )
  return isEnabled ? documents : { status: 'ready', data: NO_DOCUMENTS }
}

/**
 * The totals of the most active people, a page at a time. The rows stay while the set of people
 * changes, so mount the caller again for another `period`.
 */
export function usePeople(
  siteId: string | undefined,
  period: ReportPeriod
): Loadable<LoadedPeople> {
  const [personCount, setPersonCount] = useState(FIRST_PAGE_SIZE)
  // A person has at most one document a month, so this many hold one person more than is shown.
  const maxCount = personCount * listMonths(period.range).length + 1
  const ranking = useLiveQuery(describeMostActivePeople(siteId, period.range), { maxCount })
  const rankedUserIds = [...new Set(ranking.data?.map(({ userId }) => userId))]
  const documents = usePersonMetrics(siteId, period, rankedUserIds.slice(0, personCount).sort())
  const loadable = mapLoadable(combineLoadables(ranking, documents), ([, result]) => result)

  const [latestDocuments, setLatestDocuments] = useState(loadable.data)
  if (loadable.data && loadable.data !== latestDocuments) setLatestDocuments(loadable.data)
  const people = useMemo(
    () => listPeople(latestDocuments ?? NO_DOCUMENTS, period),
    [latestDocuments, period]
  )

  const isReloading = loadable.status !== 'ready'
  if (loadable.status === 'error' || (isReloading && !latestDocuments)) return loadable
  return {
    status: 'ready',
    data: {
      people,
      hasNextPage: !ranking.data || rankedUserIds.length > personCount,
      loadNextPage: () => setPersonCount(personCount + NEXT_PAGE_SIZE)
    }
  }
}
