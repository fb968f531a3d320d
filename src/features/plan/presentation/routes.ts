export type PlanParamList = {
  Plan: undefined;
};

export const PLAN_SCREENS = {};
