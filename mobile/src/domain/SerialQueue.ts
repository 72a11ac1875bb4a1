/** Runs asynchronous operations one at a time, in the order of the calls. */
export class SerialQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** Starts `operation` once every earlier one has resolved or rejected. */
  runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    // The caller receives the rejection through `result`.
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
