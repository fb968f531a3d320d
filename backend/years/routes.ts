import type {Route} from '../http/route';

export function createYearRoutes(): Route[] {
  return [];
}
