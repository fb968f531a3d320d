import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createWorkerPool} from './workerPool';

test('serves tasks after its workers have crashed', async context => {
  const pool = createWorkerPool(new URL('../../test/support/crashingWorker.js', import.meta.url));
  context.after(() => pool.close());
  for (let crashCount = 0; crashCount < 3; crashCount++)
    await assert.rejects(pool.runTask('crash'), /exited with code: 1/);
  assert.equal(await pool.runTask('echo', 'input'), 'input');
});

test('rejects tasks when its workers cannot load', async context => {
  context.mock.method(process, 'emitWarning', () => {});
  const pool = createWorkerPool(new URL('./missing.cjs', import.meta.url));
  context.after(() => pool.close());
  for (let taskCount = 0; taskCount < 2; taskCount++) await assert.rejects(pool.runTask('echo'));
});
