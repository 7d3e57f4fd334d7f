export type RunInQueue = <Result>(queue: string, task: () => Promise<Result>) => Promise<Result>;

/** The tasks of one queue run one after another, in the order given. A failed task does not stop the next. */
export function taskQueues(): RunInQueue {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (queue, task) => {
    const result = (lastTasks.get(queue) ?? Promise.resolve()).then(task);
    const forget = (): boolean => lastTasks.get(queue) === settled && lastTasks.delete(queue);
    const settled: Promise<unknown> = result.then(forget, forget);
    lastTasks.set(queue, settled);
    return result;
  };
}
