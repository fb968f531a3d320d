import {ApiError} from '@aotoji/books/api/errors';
import {onboardingEndpoint} from '@aotoji/books/api/onboarding';
import {buildInitialRecords} from '@aotoji/books/businessSetup';
import type {BackendContext} from '../context';
import {defineRoute, type Route} from '../http/route';
import {saveWrites} from '../sync/appendChanges';
import {withBusinessLock} from '../sync/businessLock';

export function createOnboardingRoutes(context: BackendContext): Route[] {
  return [
    defineRoute(onboardingEndpoint, ({input, userId}) =>
      withBusinessLock(context, userId, async lock => {
        if (lock.lastSequence > 0)
          throw new ApiError('already_onboarded', 'The user already has a business');
        await saveWrites(lock, buildInitialRecords(input, lock.now.toISOString()));
      }),
    ),
  ];
}
