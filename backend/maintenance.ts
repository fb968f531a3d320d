import {deleteExpiredChallenges} from './auth/challenges';
import {deleteExpiredRateLimits} from './auth/rateLimits';
import {deleteExpiredSessions} from './auth/sessions';
import type {BackendContext} from './context';
import {deleteExpiredTemporaryFiles} from './evidence/temporaryFiles';
import {refreshDueSubscriptions} from './plans/subscriptions';

const INTERVAL_MS = 60_000;
const TASKS = [
  deleteExpiredChallenges,
  deleteExpiredRateLimits,
  deleteExpiredSessions,
  deleteExpiredTemporaryFiles,
  refreshDueSubscriptions,
];

export async function runMaintenance(context: BackendContext): Promise<void> {
  for (const task of TASKS) {
    await task(context).catch((error: unknown) =>
      context.logger.error({err: error, task: task.name}, 'Maintenance task failed'),
    );
  }
}

/** Safe to run in every backend process. Returns the function that stops it. */
export function startMaintenance(context: BackendContext): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  const timer = setInterval(() => {
    currentRun ??= runMaintenance(context).finally(() => {
      currentRun = null;
    });
  }, INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
