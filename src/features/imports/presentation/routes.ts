import {ImportScreen} from './ImportScreen';

export type ImportParamList = {
  Import: undefined;
};

export const IMPORT_SCREENS = {Import: ImportScreen};
