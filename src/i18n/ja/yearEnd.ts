export const yearEnd = {errors: {}};
