import {CameraScreen} from './camera/CameraScreen';
import {DraftDetailScreen} from './draft/DraftDetailScreen';
import {DraftListScreen} from './DraftListScreen';

export type ReceiptParamList = {
  Camera: undefined;
  DraftList: undefined;
  DraftDetail: {entryId: string};
};

export const RECEIPT_SCREENS = {
  Camera: CameraScreen,
  DraftList: DraftListScreen,
  DraftDetail: DraftDetailScreen,
};
