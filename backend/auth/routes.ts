import {loginEndpoint} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import {verify} from '@node-rs/argon2';
import type {BackendContext} from '../context';
import {definePublicRoute, type Route} from '../http/route';
import {createSession} from './sessions';

export function createAuthRoutes(context: BackendContext): Route[] {
  return [
    definePublicRoute(loginEndpoint, async ({input: {email, password}}) => {
      const {rows} = await context.pool.query<{id: string; password_hash: string}>(
        'SELECT id, password_hash FROM users WHERE email = $1',
        [email],
      );
      const [user] = rows;
      if (!user || !(await verify(user.password_hash, password))) {
        throw new ApiError('invalid_credentials', 'Incorrect email or password');
      }
      return {token: await createSession(context, user.id), user: {id: user.id, email}};
    }),
  ];
}
