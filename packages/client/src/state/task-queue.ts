/** Returns a function that runs tasks one after another, for read-modify-write on asynchronous storage. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve()
  return function enqueueTask<TResult>(
    task: () => Promise<TResult>,
  ): Promise<TResult> {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}
