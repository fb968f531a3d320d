import {PlanScreen} from './PlanScreen';

export type PlanParamList = {
  Plan: undefined;
};

export const PLAN_SCREENS = {Plan: PlanScreen};
