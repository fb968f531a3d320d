import type {yearEnd as ja} from '../ja/yearEnd';

export const yearEnd: typeof ja = {errors: {}};
