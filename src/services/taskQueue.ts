/**
 * Returns a function that runs async tasks one at a time, in call order. A rejected task rejects
 * its own promise only, and later tasks still run.
 */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
