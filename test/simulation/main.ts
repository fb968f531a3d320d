// npm run -s simulate -- SEED_COUNT [FIRST_SEED]
import pLimit from 'p-limit';
import {startTestBackend} from '../support/backend';
import {createScriptedReader} from '../support/receipts';
import {simulateSeed} from './simulate';

const CONCURRENT_SEED_COUNT = 4;

const [seedCount, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(seedCount) || seedCount < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run -s simulate -- SEED_COUNT [FIRST_SEED]');
  process.exit(2);
}

const backend = await startTestBackend({reader: createScriptedReader()});
const totals = {saved: 0, lostToConflict: 0, rejected: 0};
let failedCount = 0;

async function runSeed(seed: number) {
  try {
    for (const [name, count] of Object.entries(await simulateSeed(backend, seed)))
      totals[name] += count;
  } catch (error) {
    failedCount++;
    console.error(
      `Seed ${seed} failed; repeat it with: npm run -s simulate -- 1 ${seed}\n${error.stack}`,
    );
  }
}

await pLimit(CONCURRENT_SEED_COUNT).map(
  Array.from({length: seedCount}, (_, index) => firstSeed + index),
  runSeed,
);
await backend.close();
console.log(
  `${totals.saved} saves; ${totals.lostToConflict} lost a conflict and ${totals.rejected} were rejected`,
);
console.log(`${seedCount - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
