import {z} from 'zod';
import {businessSetupSchema} from '../businessSetup';
import type {Endpoint} from './endpoint';

export const onboardingEndpoint = {
  method: 'post',
  path: '/onboarding',
  request: businessSetupSchema,
  response: z.void(),
} satisfies Endpoint;
