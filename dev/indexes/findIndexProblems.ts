import { formatQueryShape, type QueryShape } from './queryShape'
import { EQUALITY_SHAPES, TEST_SHAPES } from './unindexedShapes'

interface FieldOverride {
  collectionGroup: string
  fieldPath: string
  indexes: unknown[]
}

/** The content of `firestore.indexes.json`. */
interface IndexConfig {
  indexes: QueryShape[]
  fieldOverrides: FieldOverride[]
}

/** An exemption also applies to the subfields of its `fieldPath`. */
function usesExemptField(shape: QueryShape, override: FieldOverride): boolean {
  if (override.collectionGroup !== shape.collectionGroup || override.indexes.length > 0)
    return false
  return (
    override.fieldPath === '*' ||
    shape.fields.some(({ fieldPath }) => `${fieldPath}.`.startsWith(`${override.fieldPath}.`))
  )
}

function findIndexProblem(shape: QueryShape, config: IndexConfig): string | null {
  const shapeText = formatQueryShape(shape)
  if (TEST_SHAPES.includes(shapeText)) return null
  if (config.indexes.some((index) => formatQueryShape(index) === shapeText)) return null
  if (shape.fields.length > 1 && !EQUALITY_SHAPES.includes(shapeText)) {
    return `${shapeText} has no composite index`
  }
  const exemption = config.fieldOverrides.find((override) => usesExemptField(shape, override))
  return exemption ? `${shapeText} uses the exempt field ${exemption.fieldPath}` : null
}

/** Describes each of `shapes` that Firestore would reject with `config` deployed. */
export function findIndexProblems(shapes: QueryShape[], config: IndexConfig): string[] {
  return shapes.flatMap((shape) => findIndexProblem(shape, config) ?? []).sort()
}
