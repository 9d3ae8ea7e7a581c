// Replaces `firebase/firestore`. A `firestore` instance is an object of documents by path.
// Queries apply filters, but no order or limit, and writes have no effect.

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '!=': (actual, expected) => actual !== expected,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
  'array-contains-any': (actual, expected) => expected.some((value) => actual.includes(value))
}

const metadata = { fromCache: false }

function createDocumentSnapshot({ firestore, path }) {
  return { id: path.split('/').at(-1), metadata, data: () => firestore[path] }
}

function createQuerySnapshot({ firestore, path: collectionPath, filters }) {
  const docs = Object.keys(firestore)
    .filter((path) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
    .filter((path) => filters.every((matchesDocument) => matchesDocument(firestore[path])))
    .map((path) => createDocumentSnapshot({ firestore, path }))
  return { docs, metadata }
}

export function collection(firestore, path) {
  return { firestore, path, filters: [] }
}

export function doc({ firestore, path }, id) {
  return { firestore, path: `${path}/${id}` }
}

export function query(source, ...constraints) {
  return { ...source, filters: [...source.filters, ...constraints.filter(Boolean)] }
}

export function where(fieldPath, operator, expected) {
  return (document) => {
    const actual = fieldPath.split('.').reduce((value, key) => value?.[key], document)
    return OPERATORS[operator](actual, expected)
  }
}

export function onSnapshot(source, _options, { next }) {
  const createSnapshot = source.filters ? createQuerySnapshot : createDocumentSnapshot
  const timer = setTimeout(() => next(createSnapshot(source)))
  return () => clearTimeout(timer)
}

export async function getCountFromServer(source) {
  return { data: () => ({ count: createQuerySnapshot(source).docs.length }) }
}

export const getDoc = async (reference) => createDocumentSnapshot(reference)
export const getDocFromServer = getDoc
export const getDocsFromServer = async (source) => createQuerySnapshot(source)
export const limit = () => null
export const orderBy = () => null
export const serverTimestamp = () => null
export const setDoc = async () => undefined
export const updateDoc = async () => undefined
