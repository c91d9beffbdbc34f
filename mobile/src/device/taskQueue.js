/** Returns `enqueueTask(task)`, which runs async tasks one at a time, also after a rejection. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
