export type AuthParamList = {
  Security: undefined;
};

export const AUTH_SCREENS = {};
