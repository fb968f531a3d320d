import type {BackendContext} from '../context';
import type {Route} from './route';

export function createHealthRoutes({pool}: BackendContext): Route[] {
  return [
    {
      method: 'get',
      path: '/healthz',
      isPublic: true,
      async handle({response}) {
        await pool.query('SELECT 1');
        response.sendStatus(204);
      },
    },
  ];
}
