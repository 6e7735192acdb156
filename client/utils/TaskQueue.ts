/** Runs asynchronous tasks one at a time, in the order of the calls to `run`. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    // A failure belongs to the caller of the failed task, so the next task runs either way.
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
