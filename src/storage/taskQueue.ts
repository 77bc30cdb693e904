import { Mutex } from 'es-toolkit';

export type TaskQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that runs asynchronous tasks one at a time, in the order received. */
export function createTaskQueue(): TaskQueue {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
