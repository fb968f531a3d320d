import {
  changeMfaEndpoint,
  changePasswordEndpoint,
  confirmMfaEndpoint,
  confirmResetEndpoint,
  confirmSignUpEndpoint,
  loginEndpoint,
  logoutEndpoint,
  mfaEndpoint,
  replaceRecoveryCodesEndpoint,
  resetPasswordEndpoint,
  setBiometricsEndpoint,
  signUpEndpoint,
  userEndpoint,
} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import type {BackendContext} from '../context';
import {runTransaction} from '../database/pool';
import {definePublicRoute, defineRoute, type Route} from '../http/route';
import {confirmPassword, replacePassword, verifyCredentials} from './credentials';
import {confirmMfaChange, startMfaChange} from './mfa';
import {hashNewPassword} from './passwords';
import {createRateLimit} from './rateLimits';
import {replaceRecoveryCodes} from './recoveryCodes';
import {deleteSession, getBearerToken} from './sessions';
import {
  confirmPasswordReset,
  confirmSecondStep,
  continueSignIn,
  startPasswordReset,
} from './signIn';
import {confirmSignUp, startSignUp} from './signUp';
import {getUser} from './users';

// Generous, because mobile carriers put many customers behind one IP address.
const IP_FAILURE_LIMIT = {name: 'ip-failure', maxCount: 100, windowSeconds: 15 * 60};
const IP_MAIL_LIMIT = {name: 'ip-mail', maxCount: 60, windowSeconds: 60 * 60};

function createPublicRoutes(context: BackendContext): Route[] {
  const {limitFailures} = createRateLimit(context, IP_FAILURE_LIMIT);
  const mailLimit = createRateLimit(context, IP_MAIL_LIMIT);
  return [
    definePublicRoute(signUpEndpoint, async ({input, request: {ip = ''}}) => {
      await mailLimit.consume(ip);
      return {challengeToken: await startSignUp(context, input, input.language)};
    }),
    definePublicRoute(confirmSignUpEndpoint, ({input, request: {ip = ''}}) =>
      limitFailures(ip, () => confirmSignUp(context, input)),
    ),
    definePublicRoute(loginEndpoint, async ({input, request: {ip = ''}}) => {
      const user = await limitFailures(ip, () => verifyCredentials(context, input));
      return continueSignIn(context, user, input.language);
    }),
    definePublicRoute(mfaEndpoint, ({input, request: {ip = ''}}) =>
      limitFailures(ip, () => confirmSecondStep(context, input)),
    ),
    definePublicRoute(resetPasswordEndpoint, async ({input, request: {ip = ''}}) => {
      await mailLimit.consume(ip);
      return {challengeToken: await startPasswordReset(context, input, input.language)};
    }),
    definePublicRoute(confirmResetEndpoint, ({input, request: {ip = ''}}) =>
      limitFailures(ip, () => confirmPasswordReset(context, input, input.language)),
    ),
  ];
}

function createSignedInRoutes(context: BackendContext): Route[] {
  const {pool} = context;
  return [
    defineRoute(logoutEndpoint, ({request}) => deleteSession(pool, getBearerToken(request))),
    defineRoute(userEndpoint, ({userId}) => getUser(pool, userId)),
    defineRoute(setBiometricsEndpoint, async ({input, userId}) => {
      if (input.isEnabled) await confirmPassword(context, userId, input.password);
      await pool.query('UPDATE users SET biometric_enabled = $2 WHERE id = $1', [
        userId,
        input.isEnabled,
      ]);
    }),
    defineRoute(changePasswordEndpoint, async ({input, userId, request}) => {
      const user = await confirmPassword(context, userId, input.password);
      const passwordHash = await hashNewPassword({email: user.email, password: input.newPassword});
      await replacePassword(context, user, passwordHash, getBearerToken(request));
    }),
    defineRoute(changeMfaEndpoint, async ({input, userId}) => {
      const user = await confirmPassword(context, userId, input.password);
      return startMfaChange(context, user, input.method, input.language);
    }),
    defineRoute(confirmMfaEndpoint, async ({input, userId}) => ({
      recoveryCodes: await confirmMfaChange(context, userId, input),
    })),
    defineRoute(replaceRecoveryCodesEndpoint, async ({input, userId}) => {
      const {mfaMethod} = await confirmPassword(context, userId, input.password);
      if (mfaMethod !== 'totp')
        throw new ApiError('invalid_request', `mfaMethod is "${mfaMethod}"; expected "totp"`);
      return runTransaction(pool, async transaction => ({
        recoveryCodes: await replaceRecoveryCodes(transaction, userId),
      }));
    }),
  ];
}

export function createAuthRoutes(context: BackendContext): Route[] {
  return [...createPublicRoutes(context), ...createSignedInRoutes(context)];
}
