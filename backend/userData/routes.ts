import type {Route} from '../http/route';

export function createUserDataRoutes(): Route[] {
  return [];
}
