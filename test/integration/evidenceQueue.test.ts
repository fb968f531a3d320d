import {toEntryWrite, voidEntry} from '@aotoji/books/entries/entries';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {NetworkError} from '../../src/api/client';
import {createTestUser, startTestBackend} from '../support/backend';
import {openSyncedDevice} from '../support/device';
import {createBlankJpeg, createScriptedReader} from '../support/receipts';

const backend = await startTestBackend({reader: createScriptedReader()});
const photo = await createBlankJpeg();
after(() => backend.close());

function getReadAmountYen(device, evidenceId) {
  return device.getBooks().evidence.get(evidenceId).extracted?.amountYen;
}

test('a file that always times out does not block the next one', async () => {
  const phone = await openSyncedDevice(await createTestUser(backend));
  await phone.addReceipt('slow', photo);
  await phone.addReceipt('next', photo);
  const call = (endpoint, input) =>
    input.fileKey === 'slow'
      ? Promise.reject(new NetworkError('Timeout'))
      : phone.api.call(endpoint, input);

  await assert.rejects(phone.processEvidence({...phone.api, call}), /Timeout/);

  assert.equal(getReadAmountYen(phone, 'next'), 1320);
});

test('a draft that is discarded and then restored is still read', async () => {
  const phone = await openSyncedDevice(await createTestUser(backend));
  await phone.addReceipt('receipt', photo);
  const draft = phone.getBooks().entries.get('receipt');
  await phone.saveWrites(voidEntry(draft));
  await phone.processEvidence();
  assert.equal(getReadAmountYen(phone, 'receipt'), undefined);

  await phone.saveWrites(toEntryWrite(draft));
  await phone.processEvidence();

  assert.equal(getReadAmountYen(phone, 'receipt'), 1320);
});
