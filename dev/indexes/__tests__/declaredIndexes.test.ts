import { describeEquipment } from '@/lib/equipment/equipmentQueries'
import { describeOpenJobs } from '@/lib/jobs/board/boardQuery'
import { describeHistory, parseHistoryParams } from '@/lib/jobs/history/historyFilters'
import {
  BUSIEST_SITES_QUERY,
  describeDueJobs,
  describeFlaggedJobs,
  describeMostActivePeople,
  describePersonMetrics,
  describeStepMetrics
} from '@/lib/metrics/metricsQueries'
import { describeProcedures } from '@/lib/procedures/procedureFilters'

import { fieldOverrides, indexes } from '../../../firestore.indexes.json'
import { formatQueryShape } from '../queryShape'

/** Firestore's lowest limit, for composite indexes and for field overrides. */
const MAX_ENTRY_COUNT = 200
const RANGE_OPERATORS = ['<', '<=', '>', '>=']
const DECLARED_SHAPES = indexes.map(formatQueryShape)
const SITE_IDS = [undefined, 'site-1']

/** Returns one object for each subset of the entries of `options`. */
function listSubsets(options) {
  return Object.entries(options).reduce(
    (subsets, [key, value]) => subsets.flatMap((subset) => [subset, { ...subset, [key]: value }]),
    [{}]
  )
}

function listSearchVariants(description) {
  const filters = [...description.filters, ['searchPrefixes', 'array-contains', 'pump']]
  return [description, { ...description, filters }]
}

/** Firestore orders by each range field that `order` omits. */
function getQueryShape({ collectionPath, filters = [], order }) {
  const equalityFields = [{ fieldPath: 'orgId' }]
  const orderedFields = order.map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING'
  }))
  for (const [fieldPath, operator, value] of filters) {
    if (value === undefined || orderedFields.some((field) => field.fieldPath === fieldPath))
      continue
    const fields = RANGE_OPERATORS.includes(operator) ? orderedFields : equalityFields
    fields.push({
      fieldPath,
      arrayConfig: operator.startsWith('array-contains') ? 'CONTAINS' : undefined
    })
  }
  equalityFields.sort((first, second) => first.fieldPath.localeCompare(second.fieldPath))
  return { collectionGroup: collectionPath, fields: [...equalityFields, ...orderedFields] }
}

const BOARD_FILTERS = { site: { id: 'site-1' }, priority: 'urgent', duePeriod: 'overdue' }
const HISTORY_PARAMS = {
  scope: 'active',
  siteId: 'site-1',
  equipmentId: 'equipment-1',
  userId: 'user-1',
  from: '2027-01-01',
  to: '2027-01-31'
}

const DESCRIPTIONS_BY_LIST = {
  'job board': listSubsets(BOARD_FILTERS).flatMap((filters) =>
    listSearchVariants(describeOpenJobs(filters))
  ),
  'job history': listSubsets(HISTORY_PARAMS).map((params) =>
    describeHistory(parseHistoryParams(params), 'UTC')
  ),
  'equipment list': SITE_IDS.flatMap((siteId) => listSearchVariants(describeEquipment(siteId))),
  'procedure list': [
    ...listSearchVariants(describeProcedures('active')),
    describeProcedures('active', ['equipment-1'])
  ],
  dashboard: SITE_IDS.flatMap((siteId) => [
    describeDueJobs(siteId),
    describeFlaggedJobs(siteId),
    describeStepMetrics(siteId),
    describeMostActivePeople(siteId, HISTORY_PARAMS),
    ...describePersonMetrics(siteId, HISTORY_PARAMS, ['user-1']),
    BUSIEST_SITES_QUERY
  ])
}

it.each(Object.entries(DESCRIPTIONS_BY_LIST))(
  'has an index for every filter combination of the %s',
  (_name, descriptions) => {
    const shapes = descriptions.map(getQueryShape).map(formatQueryShape)

    expect(shapes.filter((shape) => !DECLARED_SHAPES.includes(shape))).toEqual([])
  }
)

it('declares each index once', () => {
  expect([...new Set(DECLARED_SHAPES)]).toEqual(DECLARED_SHAPES)
})

it.each(Object.entries({ indexes, fieldOverrides }))(
  'stays within the limit of %s',
  (_name, entries) => {
    expect(entries.length).toBeLessThanOrEqual(MAX_ENTRY_COUNT)
  }
)
