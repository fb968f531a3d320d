import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCertificateChain} from '../../../dev/store/certificateChain';
import {verifySignedData} from './appleSignedData';

const {rootCertificate, signPayload} = createCertificateChain();

test('data signed under the trusted root is returned', async () => {
  const payload = await verifySignedData(await signPayload({productId: 'a'}), rootCertificate);

  assert.equal(payload.productId, 'a');
});

test('a chain with its own root is refused', async () => {
  const jws = await createCertificateChain().signPayload({});

  await assert.rejects(verifySignedData(jws, rootCertificate), /trusted root/);
});

test('a leaf without the App Store marker is refused', async () => {
  const chain = createCertificateChain({hasLeafMarker: false});

  await assert.rejects(
    verifySignedData(await chain.signPayload({}), chain.rootCertificate),
    /marker/,
  );
});

test('an altered payload is refused', async () => {
  const [header, , signature] = (await signPayload({productId: 'a'})).split('.');
  const [, payload] = (await signPayload({productId: 'b'})).split('.');

  await assert.rejects(
    verifySignedData(`${header}.${payload}.${signature}`, rootCertificate),
    /signature verification failed/,
  );
});

test('data signed after the certificates expired is refused', async () => {
  const jws = await signPayload({signedDate: Date.parse('2050-06-01')});

  await assert.rejects(verifySignedData(jws, rootCertificate), /not valid at/);
});
