// Node parses X.509 certificates but cannot issue them, so this encodes the few fields needed.
import {SignJWT} from 'jose';
import {generateKeyPairSync, type KeyObject, sign, X509Certificate} from 'node:crypto';
import {INTERMEDIATE_MARKER_OID, LEAF_MARKER_OID} from '../../backend/plans/stores/appleSignedData';

const TAG = {
  bitString: 0x03,
  utf8String: 0x0c,
  utcTime: 0x17,
  sequence: 0x30,
  set: 0x31,
  extensions: 0xa3,
};
const VERSION_3_AND_SERIAL_1 = Buffer.from('a003020102020101', 'hex');
const ECDSA_WITH_SHA256 = Buffer.from('300a06082a8648ce3d040302', 'hex');
const COMMON_NAME_OID = Buffer.from('0603550403', 'hex');
const NULL_EXTENSION_VALUE = Buffer.from('04020500', 'hex');
const CA_EXTENSION = Buffer.from('300f0603551d130101ff040530030101ff', 'hex');

interface Identity {
  name: Buffer;
  privateKey: KeyObject;
  certificate: X509Certificate;
}

function encodeLength(length: number): number[] {
  if (length < 0x80) return [length];
  return length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
}

function encodeDer(tag: number, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  return Buffer.concat([Buffer.from([tag, ...encodeLength(content.length)]), content]);
}

function encodeSequence(...parts: Buffer[]): Buffer {
  return encodeDer(TAG.sequence, ...parts);
}

/** Self-signed unless `issuer` is given. */
function issueCertificate(commonName: string, extensions: Buffer[], issuer?: Identity): Identity {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const name = encodeSequence(
    encodeDer(
      TAG.set,
      encodeSequence(COMMON_NAME_OID, encodeDer(TAG.utf8String, Buffer.from(commonName))),
    ),
  );
  const validity = ['200101000000Z', '491231235959Z'].map(time =>
    encodeDer(TAG.utcTime, Buffer.from(time)),
  );
  const body = encodeSequence(
    VERSION_3_AND_SERIAL_1,
    ECDSA_WITH_SHA256,
    issuer?.name ?? name,
    encodeSequence(...validity),
    name,
    publicKey.export({type: 'spki', format: 'der'}),
    encodeDer(TAG.extensions, encodeSequence(...extensions)),
  );
  const signature = sign('sha256', body, issuer?.privateKey ?? privateKey);
  const der = encodeSequence(
    body,
    ECDSA_WITH_SHA256,
    encodeDer(TAG.bitString, Buffer.of(0), signature),
  );
  return {name, privateKey, certificate: new X509Certificate(der)};
}

/** A new chain shaped like the App Store's. */
export function createCertificateChain({hasLeafMarker = true} = {}) {
  const root = issueCertificate('Local store root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Local store intermediate',
    [CA_EXTENSION, encodeSequence(INTERMEDIATE_MARKER_OID, NULL_EXTENSION_VALUE)],
    root,
  );
  const leafExtensions = hasLeafMarker
    ? [encodeSequence(LEAF_MARKER_OID, NULL_EXTENSION_VALUE)]
    : [];
  const leaf = issueCertificate('Local store signer', leafExtensions, intermediate);
  const x5c = [leaf, intermediate, root].map(({certificate}) => certificate.raw.toString('base64'));
  return {
    rootCertificate: root.certificate,
    signPayload: (payload: object) =>
      new SignJWT({signedDate: Date.now(), ...payload})
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
