import type {reports as ja} from '../ja/reports';

export const reports: typeof ja = {};
