import {planEndpoint} from '@aotoji/books/api/plan';
import {computeBalancesOn} from '@aotoji/books/balances';
import {computeImbalanceYen} from '@aotoji/books/entries/lines';
import {listClosedYears} from '@aotoji/books/years';
import assert from 'node:assert/strict';
import {listFiles} from '../../backend/evidence/fileStore';
import {queryPostedLines} from '../support/backend';
import {toPlainJson} from '../support/books';

function listPostedEntries(books) {
  return [...books.entries.values()].filter(entry => entry.status === 'posted');
}

function listLostRevisionIds(device) {
  const {conflicts} = device.localBooks.getState();
  return conflicts
    .filter(({reason}) => reason === 'lost')
    .map(({revision}) => revision.id)
    .sort();
}

async function assertCopiesAgree({backend, user, devices, newDevice}) {
  for (const device of devices) {
    assert.deepEqual(toPlainJson(device.getBooks()), toPlainJson(newDevice.getBooks()));
    assert.deepEqual(listLostRevisionIds(device), listLostRevisionIds(newDevice));
  }
  const deviceLines = listPostedEntries(newDevice.getBooks())
    .sort((left, right) => left.entryNumber - right.entryNumber)
    .flatMap(({date, lines}) =>
      lines.map(line => `${date} ${line.side} ${line.accountId} ${line.amountYen}`),
    );
  assert.deepEqual(await queryPostedLines(backend, user), deviceLines);
}

function assertBooksAreConsistent(books) {
  for (const entry of listPostedEntries(books)) {
    assert.equal(computeImbalanceYen(entry.lines), 0);
    assert.ok(
      books.counterparties.has(entry.counterpartyId),
      `Entry ${entry.id} has no counterparty record`,
    );
  }
  for (const year of listClosedYears(books)) {
    const balances = [...computeBalancesOn(books, `${year}-12-31`)].filter(
      ([, balanceYen]) => balanceYen !== 0,
    );
    assert.deepEqual(books.yearClosings.get(String(year)).balances, Object.fromEntries(balances));
  }
}

/** A save is in the backend's history, or its device shows it to the user as rejected. */
async function assertNoSaveIsLost({backend, user, devices, savedMarkers}) {
  const {rows} = await backend.context.pool.query(
    "SELECT snapshot FROM revisions WHERE user_id = $1 AND collection = 'entries'",
    [user.id],
  );
  const rejectedRevisions = devices
    .flatMap(device => device.localBooks.getState().conflicts)
    .filter(({reason}) => reason === 'year_closed')
    .map(({revision}) => revision);
  const keptMarkers = new Set(
    [...rows, ...rejectedRevisions].map(({snapshot}) => snapshot.description || snapshot.id),
  );
  assert.deepEqual(
    savedMarkers.filter(marker => !keptMarkers.has(marker)),
    [],
  );
}

async function assertReceiptsAreStoredAndChargedOnce({backend, user, newDevice}) {
  const {evidence} = newDevice.getBooks();
  const fileKeys = (await listFiles(backend.context.pool, user.id)).map(file => file.fileKey);
  assert.deepEqual(fileKeys.sort(), [...evidence.keys()].sort());

  const readCount = [...evidence.values()].filter(({extracted}) => extracted).length;
  assert.equal(readCount, evidence.size);
  assert.equal((await user.api.call(planEndpoint, undefined)).used, readCount);
}

/** Run after every device has synced over a reliable network. `newDevice` pulled from zero. */
export async function assertInvariants(outcome) {
  await assertCopiesAgree(outcome);
  assertBooksAreConsistent(outcome.newDevice.getBooks());
  await assertNoSaveIsLost(outcome);
  await assertReceiptsAreStoredAndChargedOnce(outcome);
}
