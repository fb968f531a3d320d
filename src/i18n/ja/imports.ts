export const imports = {errors: {}};
