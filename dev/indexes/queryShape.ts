export interface IndexField {
  fieldPath: string
  order?: string
  arrayConfig?: string
}

/** The filtered fields in alphabetical order, then the ordered fields, as the emulator lists them. */
export interface QueryShape {
  collectionGroup: string
  fields: IndexField[]
}

/** The response of the Firestore emulator's `indexUsage` method. */
export interface IndexUsage {
  reports?: { index: { name: string; fields: IndexField[] } }[]
}

function formatField({ fieldPath, order, arrayConfig }: IndexField): string {
  if (arrayConfig) return `${fieldPath} contains`
  return order === 'DESCENDING' ? `${fieldPath} desc` : fieldPath
}

/** Returns text such as `jobs(assigneeIds contains, orgId, closedAt desc)`. */
export function formatQueryShape({ collectionGroup, fields }: QueryShape): string {
  return `${collectionGroup}(${fields.map(formatField).join(', ')})`
}

/** Omits `__name__`, which Firestore appends to every index. */
export function listQueryShapes({ reports = [] }: IndexUsage): QueryShape[] {
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/^.*\/collectionGroups\/|\/indexes\/.*$/g, ''),
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__')
  }))
}
