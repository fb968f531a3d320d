export type SettingsParamList = {
  Settings: undefined;
  TaxSettings: undefined;
  OpeningBalances: undefined;
  Accounts: undefined;
  Counterparties: undefined;
};

export const SETTINGS_SCREENS = {};
