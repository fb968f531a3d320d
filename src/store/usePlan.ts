import {getToday} from '@/services/today';
import {type Plan, planEndpoint} from '@aotoji/books/api/plan';
import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useUserRuntime} from './hooks';

/** Invalidate this key after anything that uses quota or changes the tier. */
export const PLAN_QUERY_KEY = ['plan'];

/** `plan` is the last one known, also offline. It is null only before the first answer. */
export function usePlan(): {
  plan: Plan | null;
  remainingCount: number | null;
  error: Error | null;
  refetch: () => void;
} {
  const {api, preferences} = useUserRuntime();
  const cachedPlan = useStore(preferences, state => state.cachedPlan);
  const {data, error, refetch} = useQuery({
    queryKey: PLAN_QUERY_KEY,
    async queryFn() {
      const fetchedPlan = await api.call(planEndpoint, undefined);
      preferences.setState({cachedPlan: fetchedPlan});
      return fetchedPlan;
    },
  });
  const knownPlan = data ?? cachedPlan;
  const plan = knownPlan && knownPlan.resetsOn <= getToday() ? {...knownPlan, used: 0} : knownPlan;
  return {plan, remainingCount: plan && Math.max(0, plan.limit - plan.used), error, refetch};
}
