import type { CollectionReference, Firestore } from 'firebase-admin/firestore'

import type { DailyMetrics, SiteMetrics, StepMetrics } from '@domain/metrics/types'
import { getCollection } from '@functions/common/documents'

export function getDailyMetricsCollection(firestore: Firestore): CollectionReference<DailyMetrics> {
  return getCollection(firestore, 'dailyMetrics')
}

export function getStepMetricsCollection(firestore: Firestore): CollectionReference<StepMetrics> {
  return getCollection(firestore, 'stepMetrics')
}

export function getSiteMetricsCollection(firestore: Firestore): CollectionReference<SiteMetrics> {
  return getCollection(firestore, 'siteMetrics')
}
