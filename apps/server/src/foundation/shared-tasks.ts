/** Runs the task, unless one of that name is under way. Then it gives that one's result, which must not be altered. */
export type SharedTasks = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

export function createSharedTasks(): SharedTasks {
  const underWay = new Map<string, Promise<unknown>>();
  return <Result>(name: string, task: () => Promise<Result>) => {
    const result = underWay.get(name) ?? task().finally(() => underWay.delete(name));
    underWay.set(name, result);
    return result as Promise<Result>;
  };
}
