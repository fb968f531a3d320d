import type {settings as ja} from '../ja/settings';

export const settings: typeof ja = {};
