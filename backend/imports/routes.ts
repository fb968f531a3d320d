import type {Route} from '../http/route';

export function createImportRoutes(): Route[] {
  return [];
}
