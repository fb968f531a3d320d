import {compactVerify, decodeProtectedHeader} from 'jose';
import {X509Certificate} from 'node:crypto';
import {z} from 'zod';

// DER encodings of the OIDs 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1. They mark the
// App Store's certificates among the others that chain to Apple's root.
export const LEAF_MARKER_OID = Buffer.from('060a2a864886f76364060b01', 'hex');
export const INTERMEDIATE_MARKER_OID = Buffer.from('060a2a864886f76364060201', 'hex');

const signedPayloadSchema = z.looseObject({signedDate: z.number()});

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({validFrom, validTo}: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/** Returns the payload of a JWS whose x5c chain leads to `root`. The chain's own root is ignored. */
export async function verifySignedData(jws: string, root: X509Certificate): Promise<unknown> {
  const {x5c = []} = decodeProtectedHeader(jws);
  const [leaf, intermediate] = x5c.map(der => new X509Certificate(Buffer.from(der, 'base64')));
  if (x5c.length !== 3 || !leaf || !intermediate)
    throw new Error(`x5c holds ${x5c.length} certificates; expected 3`);
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate))
    throw new Error('x5c does not lead to the trusted root certificate');
  // X509Certificate does not list arbitrary extensions.
  if (!leaf.raw.includes(LEAF_MARKER_OID) || !intermediate.raw.includes(INTERMEDIATE_MARKER_OID))
    throw new Error('x5c lacks the App Store marker extensions');

  const verified = await compactVerify(jws, leaf.publicKey, {algorithms: ['ES256']});
  const payload = signedPayloadSchema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
  if (![leaf, intermediate, root].every(certificate => isValidAt(certificate, payload.signedDate)))
    throw new Error(`A certificate in x5c is not valid at signedDate ${payload.signedDate}`);
  return payload;
}
