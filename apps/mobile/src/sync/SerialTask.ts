import { Mutex } from 'es-toolkit';

/** Runs a task one call at a time. The calls made during a run share the next run. */
export class SerialTask<Result> {
  private readonly mutex = new Mutex();
  private nextRun: Promise<Result> | null = null;

  constructor(private readonly task: () => Promise<Result>) {}

  /** Resolves with the result of a run that starts after this call. */
  requestRun(): Promise<Result> {
    this.nextRun ??= this.runExclusively(() => {
      this.nextRun = null;
      return this.task();
    });
    return this.nextRun;
  }

  /** Runs `operation` while the task is not running. */
  async runExclusively<Value>(operation: () => Promise<Value>): Promise<Value> {
    await this.mutex.acquire();
    try {
      return await operation();
    } finally {
      this.mutex.release();
    }
  }
}
