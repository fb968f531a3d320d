import type {Plan, PlanTier} from '@aotoji/books/api/plan';

export interface PlanService {
  getPlan(): Promise<Plan>;
  /** Resolves to null if the user cancels. */
  purchase(tier: PlanTier): Promise<Plan | null>;
  restore(): Promise<Plan>;
}
