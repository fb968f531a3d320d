export type YearEndParamList = {
  YearEnd: undefined;
  Apportionment: undefined;
  FixedAssets: undefined;
  /** `expenseEntryId` turns that expense into an asset. */
  FixedAssetForm: {assetId?: string; expenseEntryId?: string} | undefined;
  Inventory: undefined;
};

export const YEAR_END_SCREENS = {};
