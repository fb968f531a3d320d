import type {plan as ja} from '../ja/plan';

export const plan: typeof ja = {
  errors: {
    quota_exceeded: 'You have used this month’s automatic entries. Typing entries is still free.',
  },
};
