export interface TaskQueue {
  /** Runs `task` once every earlier task has settled, and settles with it. */
  enqueue(task: () => Promise<void>): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask = Promise.resolve();
  return {
    enqueue(task) {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
}
