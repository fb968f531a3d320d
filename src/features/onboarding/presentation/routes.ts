import {StartYearScreen} from './StartYearScreen';

export type OnboardingParamList = {StartYear: {year: number}};

export const ONBOARDING_SCREENS = {StartYear: StartYearScreen};
