export type RunTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that runs tasks in call order, at most `maxConcurrency` at a time. */
export function createTaskQueue(maxConcurrency: number): RunTask {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;

  return async (task) => {
    if (runningCount < maxConcurrency) runningCount += 1;
    else await new Promise<void>((resolve) => waitingTasks.push(resolve));
    try {
      return await task();
    } finally {
      // The slot passes directly to the next task, so that a new call cannot overtake it.
      const startNextTask = waitingTasks.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}
