import { DomainError } from '@domain/common/errors'

/** Rejects with `common.unreachable` unless `request` settles within `timeoutMs`. */
export function rejectAfterTimeout<Value>(
  request: Promise<Value>,
  timeoutMs: number
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new DomainError('common.unreachable', `No response within timeoutMs (${timeoutMs})`))
    }, timeoutMs)
    void request.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
