export interface SerialQueue {
  /** Starts `task` when all earlier tasks have settled. A timeout that `task` sets thus excludes the queue time. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
  isIdle(): boolean;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  let pendingTaskCount = 0;

  return {
    enqueueTask(task) {
      pendingTaskCount++;
      const result = tail.then(task).finally(() => pendingTaskCount--);
      tail = Promise.allSettled([result]).then(() => undefined);
      return result;
    },
    isIdle: () => pendingTaskCount === 0,
  };
}
