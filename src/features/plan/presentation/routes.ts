import {PlanScreen} from './PlanScreen';

export type PlanParamList = {
  /** isReadingRefused: opened by a 402 from POST /extract, not by the user. */
  Plan: {isReadingRefused: boolean} | undefined;
};

export const PLAN_SCREENS = {Plan: PlanScreen};
