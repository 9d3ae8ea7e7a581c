/** Cloud Functions by their deployed name. */
export type FunctionGroup = Record<string, { run(event: never): unknown }>
