import {LIMITS} from '@aotoji/books/limits';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestUser, startTestBackend} from '../../test/support/backend';
import {createBlankJpeg} from '../../test/support/receipts';

const backend = await startTestBackend();
const user = await createTestUser(backend);
const photo = await createBlankJpeg();
after(() => backend.close());

const INVALID_FILES = {
  file_empty: Buffer.alloc(0),
  file_corrupt: Buffer.from('not an image'),
  file_unsupported: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'),
  file_too_large: Buffer.concat([photo], LIMITS.evidenceBytes + 1),
  image_too_large: await createBlankJpeg(8000, 6251),
};

for (const [code, content] of Object.entries(INVALID_FILES)) {
  test(`an invalid upload is refused with ${code}`, async () => {
    await assert.rejects(user.uploadEvidence(content), {code});
  });
}

test('a file of exactly the size limit is accepted', async () => {
  await assert.doesNotReject(user.uploadEvidence(Buffer.concat([photo], LIMITS.evidenceBytes)));
});

test('the owner downloads the bytes that were uploaded', async () => {
  const fileKey = await user.uploadEvidence(photo);

  await user.api.downloadFile(`/evidence/${fileKey}`, 'copy');

  assert.deepEqual(Buffer.from(user.files.contents.get('copy')), photo);
});

test('another user cannot download the file', async () => {
  const fileKey = await user.uploadEvidence(photo);
  const otherUser = await createTestUser(backend);

  await assert.rejects(otherUser.api.downloadFile(`/evidence/${fileKey}`, 'copy'), {
    code: 'not_found',
  });
});

test('a stored file cannot be replaced', async () => {
  const fileKey = await user.uploadEvidence(photo);

  await assert.rejects(user.uploadEvidence(await createBlankJpeg(32, 32), 'image/jpeg', fileKey), {
    code: 'file_conflict',
  });
});
