import type {ApiClient} from '@/api/client';
import {
  confirmResetEndpoint,
  confirmSignUpEndpoint,
  type Credentials,
  loginEndpoint,
  type LoginResult,
  mfaEndpoint,
  resetPasswordEndpoint,
  type Session,
  signUpEndpoint,
} from '@aotoji/books/api/auth';
import type {Language} from '@aotoji/books/language';

export type SignInMode = 'signIn' | 'signUp' | 'reset';

export interface CodeStep {
  challengeToken: string;
  method: 'email' | 'sms' | 'totp';
  isSecondStep: boolean;
  submitCode: (code: string) => Promise<SignInStep>;
}

/** Every mode ends in a session, after up to two codes. */
export type SignInStep = CodeStep | Session;

function toSignInStep(api: ApiClient, result: LoginResult): SignInStep {
  if ('token' in result) return result;
  const {challengeToken, method} = result;
  const submitCode = (code: string) => api.call(mfaEndpoint, {challengeToken, code});
  return {challengeToken, method, isSecondStep: true, submitCode};
}

export async function submitCredentials(
  api: ApiClient,
  mode: SignInMode,
  credentials: Credentials,
  language: Language,
): Promise<SignInStep> {
  const input = {...credentials, language};
  if (mode === 'signIn') return toSignInStep(api, await api.call(loginEndpoint, input));

  const {challengeToken} = await api.call(
    mode === 'signUp' ? signUpEndpoint : resetPasswordEndpoint,
    input,
  );
  const submitCode = async (code: string) =>
    mode === 'signUp'
      ? api.call(confirmSignUpEndpoint, {challengeToken, code})
      : toSignInStep(api, await api.call(confirmResetEndpoint, {challengeToken, code, language}));
  return {challengeToken, method: 'email', isSecondStep: false, submitCode};
}
