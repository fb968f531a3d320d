export type ImportParamList = {
  Import: undefined;
};

export const IMPORT_SCREENS = {};
