type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A failed task blocks no other. */
export function createSerialQueue(): SerialQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
