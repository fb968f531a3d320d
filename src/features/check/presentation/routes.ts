export type CheckParamList = {
  Check: undefined;
};

export const CHECK_SCREENS = {};
