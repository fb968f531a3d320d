import {ApiError} from '@aotoji/books/api/errors';
import {Piscina} from 'piscina';
import type {TaskRequest, TaskResponse, WorkerTasks} from './workerTasks';

export type RunTask = <Name extends keyof WorkerTasks>(
  name: Name,
  input: Parameters<WorkerTasks[Name]>[0],
  /** Aborting terminates the worker that runs the task. */
  signal?: AbortSignal,
) => Promise<Awaited<ReturnType<WorkerTasks[Name]>>>;

export interface WorkerPool {
  runTask: RunTask;
  close(): Promise<void>;
}

/** Each worker holds its own copy of the models. */
const WORKER_COUNT = 2;

/** A worker that crashes rejects its current task and is replaced. */
export function createWorkerPool(workerUrl = new URL('./worker.cjs', import.meta.url)): WorkerPool {
  // ONNX Runtime reads the process's environment, which only the main thread can modify.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = new Piscina<TaskRequest, TaskResponse>({
    filename: workerUrl.href,
    minThreads: WORKER_COUNT,
    maxThreads: WORKER_COUNT,
    // Frequent collections release the images and tensors that tasks have finished with.
    resourceLimits: {maxYoungGenerationSizeMb: 6},
    execArgv: [],
    // Native buffers are freed from the event loop, which Atomics.wait would block.
    atomics: 'disabled',
  });
  // Emitted for a worker that fails between tasks. Without a listener it would end the process.
  pool.on('error', (error: Error) => {
    process.emitWarning(error);
    // Workers that fail while loading are not replaced, so the queued tasks must be rejected.
    if (pool.threads.length === 0) void pool.destroy();
  });
  return {
    async runTask(name, input, signal) {
      const response = await pool.run({name, input}, {signal});
      if ('errorCode' in response) throw new ApiError(response.errorCode, response.message);
      return response.result as never;
    },
    close: () => pool.close(),
  };
}
