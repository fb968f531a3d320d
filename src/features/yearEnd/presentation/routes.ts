import {ApportionmentScreen} from './ApportionmentScreen';
import {AssetDetailScreen} from './assets/AssetDetailScreen';
import {AssetDisposalScreen} from './assets/AssetDisposalScreen';
import {AssetFormScreen} from './assets/AssetFormScreen';
import {AssetLedgerScreen} from './assets/AssetLedgerScreen';
import {CloseYearScreen} from './close/CloseYearScreen';
import {InventoryScreen} from './inventory/InventoryScreen';
import {YearEndScreen} from './YearEndScreen';

export type YearEndParamList = {
  YearEnd: undefined;
  Apportionment: undefined;
  FixedAssets: undefined;
  /** `expenseEntryId` turns that expense into an asset. */
  FixedAssetForm: {assetId?: string; expenseEntryId?: string} | undefined;
  FixedAssetDetail: {assetId: string};
  FixedAssetDisposal: {assetId: string};
  Inventory: undefined;
  CloseYear: undefined;
};

export const YEAR_END_SCREENS = {
  YearEnd: YearEndScreen,
  Apportionment: ApportionmentScreen,
  FixedAssets: AssetLedgerScreen,
  FixedAssetForm: AssetFormScreen,
  FixedAssetDetail: AssetDetailScreen,
  FixedAssetDisposal: AssetDisposalScreen,
  Inventory: InventoryScreen,
  CloseYear: CloseYearScreen,
};
