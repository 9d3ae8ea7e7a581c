import { setImmediate } from 'node:timers/promises'

import { createSeededRandom, type RandomSource } from '@domain/common/random'

const FAULT_PROBABILITIES = {
  lostRequest: 0.15,
  lostResponse: 0.15,
  duplicateRequest: 0.15,
  failedWrite: 0.03,
  restart: 0.02
}

export type FaultName = keyof typeof FAULT_PROBABILITIES

/** Completes storage and network operations one at a time, in a seeded random order. */
export class Scheduler {
  readonly injectedFaults: FaultName[] = []
  areFaultsEnabled = false
  private readonly random: RandomSource
  private readonly operations: (() => void)[] = []

  constructor(seed: string) {
    this.random = createSeededRandom(seed)
  }

  drawBoolean(probability: number): boolean {
    return this.random() < probability
  }

  drawId(): string {
    return String(this.random())
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.random() * items.length)]
    if (item === undefined) throw new RangeError('items must not be empty')
    return item
  }

  drawFault(name: FaultName): boolean {
    const isInjected = this.areFaultsEnabled && this.drawBoolean(FAULT_PROBABILITIES[name])
    if (isInjected) this.injectedFaults.push(name)
    return isInjected
  }

  scheduleOperation(operation: () => void): void {
    this.operations.push(operation)
  }

  /** Runs one operation, if there is one, and every promise continuation that follows from it. */
  async runNextOperation(): Promise<void> {
    const index = Math.floor(this.random() * this.operations.length)
    this.operations.splice(index, 1)[0]?.()
    await setImmediate()
  }

  async runAllOperations(): Promise<void> {
    do await this.runNextOperation()
    while (this.operations.length > 0)
  }
}
