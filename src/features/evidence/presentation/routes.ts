import type {Evidence} from '@aotoji/books/records/evidence';
import {EvidenceViewerScreen} from './EvidenceViewerScreen';

/** The record is passed whole, since a form's attachment is not in the books until it is saved. */
export type EvidenceParamList = {EvidenceViewer: {evidence: Evidence}};

export const EVIDENCE_SCREENS = {EvidenceViewer: EvidenceViewerScreen};
