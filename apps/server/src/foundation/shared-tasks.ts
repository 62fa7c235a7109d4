/** Runs the task, unless one of that name is under way. Then it gives that one's result, which must not be altered. */
export type SharedTasks = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

/** With `keepMs`, a result is also given for that long after its task has succeeded. */
export function createSharedTasks({ keepMs = 0 } = {}): SharedTasks {
  const results = new Map<string, Promise<unknown>>();
  function start(name: string, task: () => Promise<unknown>): Promise<unknown> {
    const result = task();
    results.set(name, result);
    const forget = (): boolean => results.delete(name);
    result.then(() => (keepMs > 0 ? setTimeout(forget, keepMs).unref() : forget()), forget);
    return result;
  }
  return <Result>(name: string, task: () => Promise<Result>) =>
    (results.get(name) ?? start(name, task)) as Promise<Result>;
}
