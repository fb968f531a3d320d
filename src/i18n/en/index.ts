import type {ja} from '../ja';
import {accounts} from './accounts';
import {auth} from './auth';
import {check} from './check';
import {common} from './common';
import {consult} from './consult';
import {entry} from './entry';
import {errors} from './errors';
import {evidence} from './evidence';
import {home} from './home';
import {imports} from './imports';
import {journal} from './journal';
import {onboarding} from './onboarding';
import {plan} from './plan';
import {receipts} from './receipts';
import {reports} from './reports';
import {settings} from './settings';
import {yearEnd} from './yearEnd';

export const en: typeof ja = {
  accounts,
  auth,
  check,
  common,
  consult,
  entry,
  evidence,
  home,
  imports,
  journal,
  onboarding,
  plan,
  receipts,
  reports,
  settings,
  yearEnd,
  errors: {...errors, ...auth.errors, ...imports.errors, ...plan.errors, ...yearEnd.errors},
};
