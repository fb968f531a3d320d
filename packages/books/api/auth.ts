import {z} from 'zod';
import {languageSchema} from '../language';
import {timestampSchema} from '../records/fields';
import type {Endpoint} from './endpoint';
import {planSchema} from './plan';

export const AUTH_ERROR_STATUSES = {
  invalid_credentials: 401,
  password_incorrect: 403,
  password_too_common: 422,
  code_incorrect: 401,
  code_already_used: 401,
  code_expired: 410,
  code_not_sent: 503,
};

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());
const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
/** The language of any mail that the request causes. */
const mailLanguageSchema = languageSchema.default('ja');

/** Accepts full-width characters, capitals, spaces and hyphens. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^0-9a-z]/g, '');
}

export const mfaMethodSchema = z.enum(['none', 'email', 'totp']);
export type MfaMethod = z.infer<typeof mfaMethodSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: z.object({id: z.string(), email: z.string()}),
});
export type Session = z.infer<typeof sessionSchema>;

/** Ties a code to the request that asked for it. */
const challengeSchema = z.object({challengeToken: z.string().max(100)});
const challengeAnswerSchema = challengeSchema.extend({
  code: z.string().max(100).transform(normalizeCode),
});
export type ChallengeAnswer = z.infer<typeof challengeAnswerSchema>;

const loginResultSchema = z.union([
  sessionSchema,
  challengeSchema.extend({mfaRequired: z.literal(true), method: z.enum(['email', 'sms', 'totp'])}),
]);
export type LoginResult = z.infer<typeof loginResultSchema>;

export const credentialsSchema = z.object({email: emailSchema, password: passwordSchema});
export type Credentials = z.infer<typeof credentialsSchema>;
export const newCredentialsSchema = credentialsSchema.extend({password: newPasswordSchema});
export const passwordConfirmationSchema = z.object({password: passwordSchema});
const recoveryCodesSchema = z.object({recoveryCodes: z.array(z.string())});

export const signUpEndpoint = {
  method: 'post',
  path: '/auth/signup',
  request: newCredentialsSchema.extend({language: mailLanguageSchema}),
  response: challengeSchema,
} satisfies Endpoint;

export const confirmSignUpEndpoint = {
  method: 'post',
  path: '/auth/signup/confirm',
  request: challengeAnswerSchema,
  response: sessionSchema,
} satisfies Endpoint;

export const loginEndpoint = {
  method: 'post',
  path: '/auth/login',
  request: credentialsSchema.extend({language: mailLanguageSchema}),
  response: loginResultSchema,
} satisfies Endpoint;

export const mfaEndpoint = {...confirmSignUpEndpoint, path: '/auth/mfa'} satisfies Endpoint;

/** `password` is the new one. It takes effect once every code has been accepted. */
export const resetPasswordEndpoint = {...signUpEndpoint, path: '/auth/reset'} satisfies Endpoint;

export const confirmResetEndpoint = {
  method: 'post',
  path: '/auth/reset/confirm',
  request: challengeAnswerSchema.extend({language: mailLanguageSchema}),
  response: loginResultSchema,
} satisfies Endpoint;

export const logoutEndpoint = {
  method: 'post',
  path: '/auth/logout',
  request: z.unknown(),
  response: z.void(),
} satisfies Endpoint;

export const userEndpoint = {
  method: 'get',
  path: '/me',
  request: z.void(),
  response: sessionSchema.shape.user.extend({
    biometricEnabled: z.boolean(),
    mfaMethod: mfaMethodSchema,
    recoveryCodeCount: z.int(),
    planTier: planSchema.shape.tier,
    planSource: planSchema.shape.source,
    createdAt: timestampSchema,
  }),
} satisfies Endpoint;
export type User = z.infer<typeof userEndpoint.response>;

export const setBiometricsEndpoint = {
  method: 'post',
  path: '/me/biometrics',
  request: z.discriminatedUnion('isEnabled', [
    passwordConfirmationSchema.extend({isEnabled: z.literal(true)}),
    z.object({isEnabled: z.literal(false)}),
  ]),
  response: z.void(),
} satisfies Endpoint;

export const changePasswordEndpoint = {
  method: 'post',
  path: '/me/password',
  request: passwordConfirmationSchema.extend({newPassword: newPasswordSchema}),
  response: z.void(),
} satisfies Endpoint;

/** "none" applies at once; the other methods once confirmMfaEndpoint accepts a code. */
export const changeMfaEndpoint = {
  method: 'post',
  path: '/me/mfa',
  request: passwordConfirmationSchema.extend({
    method: mfaMethodSchema,
    language: mailLanguageSchema,
  }),
  response: z.discriminatedUnion('method', [
    z.object({method: z.literal('none')}),
    challengeSchema.extend({method: z.literal('email')}),
    challengeSchema.extend({method: z.literal('totp'), secret: z.string(), uri: z.string()}),
  ]),
} satisfies Endpoint;
export type MfaSetup = z.infer<typeof changeMfaEndpoint.response>;

export const confirmMfaEndpoint = {
  method: 'post',
  path: '/me/mfa/confirm',
  request: challengeAnswerSchema,
  response: recoveryCodesSchema,
} satisfies Endpoint;

export const replaceRecoveryCodesEndpoint = {
  method: 'post',
  path: '/me/recovery-codes',
  request: passwordConfirmationSchema,
  response: recoveryCodesSchema,
} satisfies Endpoint;
