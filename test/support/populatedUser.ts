import {askEndpoint} from '@aotoji/books/api/consult';
import {extractEndpoint} from '@aotoji/books/api/evidence';
import {purchaseEndpoint} from '@aotoji/books/api/plan';
import {savePageProgress} from '../../backend/imports/pageProgress';
import type {LocalBackend} from '../../dev/backend/startLocalBackend';
import {enableMfa} from './auth';
import {createTestUser} from './backend';
import {buildExpenseWrite, openSyncedDevice} from './device';
import {createBlankJpeg} from './receipts';

/**
 * A user who has used every feature that stores data on the backend, which needs a scripted
 * reader. `text` is in their entry, their photo and their question.
 */
export async function createPopulatedUser(backend: LocalBackend, text: string) {
  const user = await createTestUser(backend);
  const photo = Buffer.concat([await createBlankJpeg(), Buffer.from(text)]);
  const fileKey = await user.uploadEvidence(photo);
  await user.api.call(extractEndpoint, {fileKey});
  await user.api.uploadEvidence('preview', fileKey, 'image/jpeg', {isTemporary: true});
  await savePageProgress(backend.context.pool, user.id, 'preview', {pageNumber: 1, pageCount: 2});

  const device = await openSyncedDevice(user);
  await device.saveWrites(
    buildExpenseWrite('fare', 420, {description: text, evidenceIds: [fileKey]}),
  );
  await device.sync();

  const subscription = backend.store.purchaseTier({store: 'google', tier: 'vip', userId: user.id});
  await user.api.call(purchaseEndpoint, subscription);
  await user.api.call(askEndpoint, {text});
  await enableMfa(backend, user, 'totp');
  return {...user, photo, fileKey, subscription};
}
