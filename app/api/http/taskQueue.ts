export interface TaskQueue {
  runTask: <Value>(task: () => Promise<Value>) => Promise<Value>;
  /** Starts no task for at least `durationMs`. Running tasks continue. */
  pauseFor: (durationMs: number) => void;
}

/** Runs tasks in call order, at most `maxConcurrency` at a time. */
export function createTaskQueue(maxConcurrency: number): TaskQueue {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;
  let pauseCount = 0;

  function startWaitingTasks(): void {
    while (pauseCount === 0 && runningCount < maxConcurrency && waitingTasks.length > 0) {
      runningCount += 1;
      waitingTasks.shift()?.();
    }
  }

  function endTask(): void {
    runningCount -= 1;
    startWaitingTasks();
  }

  return {
    runTask: (task) =>
      new Promise((resolve, reject) => {
        waitingTasks.push(() => {
          task().finally(endTask).then(resolve, reject);
        });
        startWaitingTasks();
      }),
    pauseFor(durationMs) {
      pauseCount += 1;
      setTimeout(() => {
        pauseCount -= 1;
        startWaitingTasks();
      }, durationMs);
    },
  };
}
