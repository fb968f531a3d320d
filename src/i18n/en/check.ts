import type {check as ja} from '../ja/check';

export const check: typeof ja = {};
