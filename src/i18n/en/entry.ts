import type {entry as ja} from '../ja/entry';

export const entry: typeof ja = {};
