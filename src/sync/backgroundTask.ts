import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface BackgroundTaskState {
  /** The last run's error, or null if it succeeded. */
  error: unknown;
  failureCount: number;
}

/** Runs `task` one call at a time, and retries a failure with exponential backoff. */
export function createBackgroundTask(task: (stopSignal: AbortSignal) => Promise<void>) {
  const store = createStore<BackgroundTaskState>(() => ({error: null, failureCount: 0}));
  const runExclusively = pLimit(1);
  const stopController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function run(): Promise<void> {
    return runExclusively(async () => {
      clearTimeout(retryTimer);
      if (stopController.signal.aborted) return;
      try {
        await task(stopController.signal);
        store.setState({error: null, failureCount: 0});
      } catch (error) {
        const {failureCount} = store.getState();
        store.setState({error, failureCount: failureCount + 1});
        retryTimer = setTimeout(
          schedule,
          Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
        );
        throw error;
      }
    });
  }

  /** Like run, but coalesces with a waiting run and reports failure only through `store`. */
  function schedule(): void {
    if (runExclusively.pendingCount === 0) run().catch(() => undefined);
  }

  /** Resolves once the run in progress has ended. */
  function stop(): Promise<void> {
    stopController.abort();
    return run();
  }

  return {store, run, schedule, stop};
}
