import type {journal as ja} from '../ja/journal';

export const journal: typeof ja = {};
