import {planEndpoint} from '@aotoji/books/api/plan';
import type {BackendContext} from '../context';
import {defineRoute, type Route} from '../http/route';
import {getCurrentPlan} from './currentPlan';

export function createPlanRoutes(context: BackendContext): Route[] {
  return [defineRoute(planEndpoint, ({userId}) => getCurrentPlan(context, userId))];
}
