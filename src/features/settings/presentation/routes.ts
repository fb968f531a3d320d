import {AccountFormScreen} from './books/AccountFormScreen';
import {AccountListScreen} from './books/AccountListScreen';
import {BusinessProfileScreen} from './books/BusinessProfileScreen';
import {CounterpartyFormScreen} from './books/CounterpartyFormScreen';
import {CounterpartyListScreen} from './books/CounterpartyListScreen';
import {OpeningBalancesScreen} from './books/OpeningBalancesScreen';
import {TaxSettingsScreen} from './books/TaxSettingsScreen';
import {LicenseDetailScreen, LicenseListScreen} from './LicenseScreens';
import {SettingsScreen} from './SettingsScreen';
import {ConfirmDeletionScreen} from './userData/ConfirmDeletionScreen';
import {DeleteAccountScreen} from './userData/DeleteAccountScreen';
import {ExportScreen} from './userData/ExportScreen';

export type SettingsParamList = {
  Settings: undefined;
  BusinessProfile: undefined;
  TaxSettings: undefined;
  OpeningBalances: undefined;
  Accounts: undefined;
  AccountForm: {accountId: string} | undefined;
  Counterparties: undefined;
  CounterpartyForm: {counterpartyId: string} | undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  ConfirmDeletion: undefined;
  Licenses: undefined;
  LicenseDetail: {packageName: string};
};

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  BusinessProfile: BusinessProfileScreen,
  TaxSettings: TaxSettingsScreen,
  OpeningBalances: OpeningBalancesScreen,
  Accounts: AccountListScreen,
  AccountForm: AccountFormScreen,
  Counterparties: CounterpartyListScreen,
  CounterpartyForm: CounterpartyFormScreen,
  DataExport: ExportScreen,
  DeleteAccount: DeleteAccountScreen,
  ConfirmDeletion: ConfirmDeletionScreen,
  Licenses: LicenseListScreen,
  LicenseDetail: LicenseDetailScreen,
};
