import type {CheckId} from '@aotoji/books/checks/catalog';
import {CheckGroupScreen} from './CheckGroupScreen';
import {CheckScreen} from './CheckScreen';
import {MissingEvidenceScreen} from './MissingEvidenceScreen';
import {ResolvedFindingsScreen} from './ResolvedFindingsScreen';

export type CheckParamList = {
  Check: undefined;
  CheckGroup: {check: CheckId};
  MissingEvidence: {entryIds: string[]};
  ResolvedFindings: undefined;
};

export const CHECK_SCREENS = {
  Check: CheckScreen,
  CheckGroup: CheckGroupScreen,
  MissingEvidence: MissingEvidenceScreen,
  ResolvedFindings: ResolvedFindingsScreen,
};
