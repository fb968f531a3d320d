import type {auth as ja} from '../ja/auth';

export const auth: typeof ja = {
  signIn: 'Sign in',
  signOut: 'Sign out',
  email: 'E-mail',
  password: 'Password',
  errors: {invalid_credentials: 'The e-mail or password is wrong. Check both and try again.'},
};
