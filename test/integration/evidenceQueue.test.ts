import {toEntryWrite, voidEntry} from '@aotoji/books/entries/entries';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {NetworkError} from '../../src/api/client';
import {setBackendClock} from '../support/auth';
import {createTestUser, startTestBackend} from '../support/backend';
import {openSyncedDevice} from '../support/device';
import {createBlankJpeg, createScriptedReader} from '../support/receipts';

const backend = await startTestBackend({reader: createScriptedReader()});
const photo = await createBlankJpeg();
after(() => backend.close());

function getReadAmountYen(device, evidenceId) {
  return device.getBooks().evidence.get(evidenceId).extracted?.amountYen;
}

async function addReceipts(device, ids) {
  for (const id of ids) await device.addReceipt(id, photo);
}

function listReadIds(device) {
  return [...device.getBooks().evidence.keys()].filter(id => getReadAmountYen(device, id)).sort();
}

test('a photo whose upload failed keeps its quota unit from later photos', async () => {
  const phone = await openSyncedDevice(await createTestUser(backend));
  await addReceipts(phone, ['photo1', 'photo2', 'photo3', 'photo4']);
  const uploadEvidence = (fileKey, ...rest) =>
    fileKey === 'photo1'
      ? Promise.reject(new NetworkError('Timeout'))
      : phone.api.uploadEvidence(fileKey, ...rest);
  await assert.rejects(phone.processEvidence({...phone.api, uploadEvidence}), /Timeout/);

  await phone.processEvidence();

  assert.deepEqual(listReadIds(phone), ['photo1', 'photo2', 'photo3']);
});

test('a new month’s quota is kept for the photos that were refused before', async context => {
  const phone = await openSyncedDevice(await createTestUser(backend));
  await addReceipts(phone, ['read1', 'read2', 'read3', 'refused1', 'refused2']);
  await phone.processEvidence();
  setBackendClock(context, backend, {days: 25});

  await addReceipts(phone, ['new1', 'new2']);
  await phone.processEvidence();

  assert.deepEqual(listReadIds(phone), ['new1', 'read1', 'read2', 'read3']);
});

test('a file that always times out does not block the next one', async () => {
  const phone = await openSyncedDevice(await createTestUser(backend));
  await phone.addReceipt('slow', photo);
  await phone.addReceipt('next', photo);
  const call = (endpoint, input) =>
    input?.fileKey === 'slow'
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
