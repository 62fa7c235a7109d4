/** Runs tasks in the order given, each once the one before has ended or failed. */
export class OneAtATime {
  private last: Promise<void> = Promise.resolve();

  run(task: () => Promise<void>): Promise<void> {
    return (this.last = this.last.then(task, task));
  }
}
