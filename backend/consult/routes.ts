import type {Route} from '../http/route';

export function createConsultRoutes(): Route[] {
  return [];
}
