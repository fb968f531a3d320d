import type {MfaMethod} from '@aotoji/books/api/auth';
import {BiometricsSetupScreen} from './security/BiometricsSetupScreen';
import {ChangePasswordScreen} from './security/ChangePasswordScreen';
import {MfaSetupScreen} from './security/MfaSetupScreen';
import {ReplaceRecoveryCodesScreen} from './security/RecoveryCodesScreen';
import {SecurityScreen} from './security/SecurityScreen';

export type AuthParamList = {
  Security: undefined;
  BiometricsSetup: undefined;
  MfaSetup: {method: MfaMethod};
  ReplaceRecoveryCodes: undefined;
  ChangePassword: undefined;
};

export const AUTH_SCREENS = {
  Security: SecurityScreen,
  BiometricsSetup: BiometricsSetupScreen,
  MfaSetup: MfaSetupScreen,
  ReplaceRecoveryCodes: ReplaceRecoveryCodesScreen,
  ChangePassword: ChangePasswordScreen,
};
