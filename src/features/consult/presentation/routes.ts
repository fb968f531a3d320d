import {ConsultScreen} from './ConsultScreen';

export type ConsultParamList = {
  Consult: {draftId?: string} | undefined;
};

export const CONSULT_SCREENS = {Consult: ConsultScreen};
