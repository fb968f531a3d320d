import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import type {Settings} from '../../settings';
import {createAppleClient} from './apple';
import {createGoogleClient} from './google';
import type {StoreClient, StoreClients} from './types';

const serviceAccountSchema = z.object({client_email: z.string(), private_key: z.string()});

function configureApple({
  APPLE_ISSUER_ID: issuerId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY_FILE: privateKeyPath,
  APPLE_ROOT_CERTIFICATE_FILE: rootCertificatePath,
}: Settings): StoreClient | undefined {
  if (!issuerId || !keyId || !privateKeyPath || !rootCertificatePath) return undefined;
  return createAppleClient({
    baseUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
    issuerId,
    keyId,
    privateKey: createPrivateKey(readFileSync(privateKeyPath)),
    rootCertificate: new X509Certificate(readFileSync(rootCertificatePath)),
  });
}

function configureGoogle({GOOGLE_SERVICE_ACCOUNT_FILE: path}: Settings): StoreClient | undefined {
  if (!path) return undefined;
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  return createGoogleClient({
    baseUrl: 'https://androidpublisher.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    clientEmail: serviceAccount.client_email,
    privateKey: createPrivateKey(serviceAccount.private_key),
  });
}

export function createStoreClients(settings: Settings): StoreClients {
  return {apple: configureApple(settings), google: configureGoogle(settings)};
}
