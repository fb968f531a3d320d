import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {simulateSeed} from '../simulation/simulate';
import {startTestBackend} from '../support/backend';
import {createScriptedReader} from '../support/receipts';

const backend = await startTestBackend({reader: createScriptedReader()});
after(() => backend.close());

for (const seed of [1, 2, 3, 4, 5, 6]) {
  test(`three devices under faults keep every invariant with seed ${seed}`, async () => {
    const {saved} = await simulateSeed(backend, seed);
    assert.ok(saved > 0, 'The seed saved nothing, so it proves nothing');
  });
}
