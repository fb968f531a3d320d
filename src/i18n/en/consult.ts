import type {consult as ja} from '../ja/consult';

export const consult: typeof ja = {};
