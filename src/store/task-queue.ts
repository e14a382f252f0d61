export type Task = () => Promise<void>;

/** Runs tasks one at a time, in order. A failed task stays at the head until a retry succeeds. */
export class TaskQueue {
  private tasks: Task[] = [];
  private currentRun: Promise<boolean> | null = null;

  /** Adds `task` and runs the queue, which also retries a failed task. */
  add(task: Task): Promise<boolean> {
    this.tasks.push(task);
    return this.run();
  }

  /** Resolves to true once the queue is empty, or to false when a task fails. */
  run(): Promise<boolean> {
    if (this.tasks.length === 0) return this.currentRun ?? Promise.resolve(true);
    this.currentRun ??= this.runTasks();
    return this.currentRun;
  }

  /** Waits for the tasks that are running, without retrying a failed one. */
  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  /** Runs `task` while no other runs. If it succeeds, every task still queued is dropped. */
  async runInsteadOfQueued(task: Task): Promise<void> {
    while (this.currentRun) await this.currentRun;
    const result = task().then(() => {
      this.tasks = [];
    });
    const runQueued = () => this.runTasks();
    this.currentRun = result.then(runQueued, runQueued);
    await result;
  }

  private async runTasks(): Promise<boolean> {
    try {
      // Yields first, so that `currentRun` is assigned before the `finally` block clears it.
      await Promise.resolve();
      for (let task = this.tasks[0]; task; task = this.tasks[0]) {
        await task();
        this.tasks = this.tasks.filter((queuedTask) => queuedTask !== task);
      }
      return true;
    } catch {
      return false;
    } finally {
      this.currentRun = null;
    }
  }
}
