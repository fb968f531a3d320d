import {CODE_LENGTH} from '@aotoji/books/api/auth';
import {Secret, TOTP} from 'otpauth';

const SECRET_BYTE_COUNT = 20;
/** Steps accepted on either side of the present one, for delay and clock drift. */
const STEP_TOLERANCE = 1;
const PARAMETERS = {issuer: 'Aotoji', algorithm: 'SHA1', digits: CODE_LENGTH, period: 30};

/** Returns a base32 secret and the otpauth URI that authenticator apps scan. */
export function createTotpKey(email: string): {secret: string; uri: string} {
  const secret = new Secret({size: SECRET_BYTE_COUNT});
  return {secret: secret.base32, uri: new TOTP({...PARAMETERS, label: email, secret}).toString()};
}

/** Returns the time step for which `code` is valid, or null. */
export function findTotpStep(secret: string, code: string, now: Date): number | null {
  const totp = new TOTP({...PARAMETERS, secret});
  const timestamp = now.getTime();
  const stepOffset = totp.validate({token: code, timestamp, window: STEP_TOLERANCE});
  return stepOffset === null ? null : totp.counter({timestamp}) + stepOffset;
}
