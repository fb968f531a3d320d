import {ApiError} from '@aotoji/books/api/errors';
import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {promisify} from 'node:util';
import {createAuthRoutes} from './auth/routes';
import {createRequestAuthenticator} from './auth/sessions';
import {createConsultRoutes} from './consult/routes';
import type {BackendContext} from './context';
import {createEvidenceRoutes} from './evidence/routes';
import {createExtractionRoutes} from './extraction/routes';
import {createErrorHandler} from './http/errorHandler';
import {createHealthRoutes} from './http/healthRoutes';
import {createRequestLog} from './http/requestLog';
import type {Route} from './http/route';
import {createImportRoutes} from './imports/routes';
import {createOnboardingRoutes} from './onboarding/routes';
import {createPlanRoutes} from './plans/routes';
import {createSyncRoutes} from './sync/routes';
import {createUserDataRoutes} from './userData/routes';
import {createYearRoutes} from './years/routes';

/** A smaller response fits TCP's initial congestion window, so compressing it saves no time. */
const COMPRESSION_THRESHOLD = '8kb';

const parsePublicBody = promisify(express.json({limit: '16kb'}));
const parseAuthenticatedBody = promisify(express.json({limit: '32mb'}));

export function listRoutes(context: BackendContext): Route[] {
  return [
    createHealthRoutes,
    createAuthRoutes,
    createOnboardingRoutes,
    createSyncRoutes,
    createEvidenceRoutes,
    createExtractionRoutes,
    createImportRoutes,
    createYearRoutes,
    createConsultRoutes,
    createPlanRoutes,
    createUserDataRoutes,
  ].flatMap(createRoutes => createRoutes(context));
}

export function createBackend(context: BackendContext): Express {
  const authenticateRequest = createRequestAuthenticator(context);
  const app = express();
  app.set('trust proxy', context.trustedProxyCount);
  app.set('etag', false);
  app.use(
    createRequestLog(context.logger),
    helmet(),
    compression({threshold: COMPRESSION_THRESHOLD}),
  );

  for (const route of listRoutes(context)) {
    app[route.method](route.path, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      if (route.isPublic) {
        await parsePublicBody(request, response);
        await route.handle({request, response});
      } else {
        // Authenticating first keeps anonymous callers from making the server buffer large bodies.
        const userId = await authenticateRequest(request);
        await parseAuthenticatedBody(request, response);
        await route.handle({request, response, userId});
      }
    });
  }

  app.use(request => {
    throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
