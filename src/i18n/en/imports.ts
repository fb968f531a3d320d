import type {imports as ja} from '../ja/imports';

export const imports: typeof ja = {errors: {}};
