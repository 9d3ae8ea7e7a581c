import { readFile } from 'node:fs/promises'

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@dev/environment'

import { findIndexProblems } from './findIndexProblems'
import { type IndexUsage, listQueryShapes } from './queryShape'

const INDEXES_PATH = 'firestore.indexes.json'

async function fetchIndexUsage(): Promise<IndexUsage> {
  const projectUrl = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}`
  const databaseName = `projects/${PROJECT_ID}/databases/(default)`
  const response = await fetch(`${projectUrl}:indexUsage?database=${databaseName}`)
  if (!response.ok) throw new Error(`GET indexUsage failed with status ${response.status}`)
  return response.json()
}

/** Throws if the running emulator, which enforces no index, has served a query that lacks one. */
export async function checkIndexes(): Promise<void> {
  const shapes = listQueryShapes(await fetchIndexUsage())
  const problems = findIndexProblems(shapes, JSON.parse(await readFile(INDEXES_PATH, 'utf8')))
  if (problems.length > 0) {
    const instructions = [
      `Add each missing index to ${INDEXES_PATH}, with its fields in the order shown.`,
      'List an equality-only or test-only query in dev/indexes/unindexedShapes.ts instead.'
    ]
    throw new Error([...problems, ...instructions].join('\n'))
  }
  console.log(`${INDEXES_PATH} covers the ${shapes.length} query shapes that the tests used.`)
}
