/** Runs tasks one at a time, in call order. A task that rejects does not stop later ones. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve()

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task)
    this.lastTask = Promise.allSettled([result])
    return result
  }

  /** Resolves once the tasks that were added before this call have settled. */
  async waitForTasks(): Promise<void> {
    await this.lastTask
  }
}
