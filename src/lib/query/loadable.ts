/** `offline` means that nothing is cached and nothing can be loaded now. */
export type Loadable<Data> =
  | { status: 'ready'; data: Data }
  | { status: 'loading' | 'offline'; data?: undefined }
  | { status: 'error'; data?: undefined; error: unknown; retry(): void }

export function mapLoadable<Data, Result>(
  loadable: Loadable<Data>,
  mapData: (data: Data) => Result
): Loadable<Result> {
  return loadable.status === 'ready' ? { status: 'ready', data: mapData(loadable.data) } : loadable
}

/** Ready once both are; until then, the state of the first one that is not. */
export function combineLoadables<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>
): Loadable<[First, Second]> {
  if (first.status !== 'ready') return first
  return mapLoadable(second, (secondData) => [first.data, secondData])
}
