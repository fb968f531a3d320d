import type {AuthParamList} from '@/features/auth/presentation/routes';
import type {CheckParamList} from '@/features/check/presentation/routes';
import type {ConsultParamList} from '@/features/consult/presentation/routes';
import type {EntryParamList} from '@/features/entry/presentation/routes';
import type {EvidenceParamList} from '@/features/evidence/presentation/routes';
import type {ImportParamList} from '@/features/imports/presentation/routes';
import type {JournalParamList} from '@/features/journal/presentation/routes';
import type {OnboardingParamList} from '@/features/onboarding/presentation/routes';
import type {PlanParamList} from '@/features/plan/presentation/routes';
import type {ReceiptParamList} from '@/features/receipts/presentation/routes';
import type {ReportParamList} from '@/features/reports/presentation/routes';
import type {SettingsParamList} from '@/features/settings/presentation/routes';
import type {YearEndParamList} from '@/features/yearEnd/presentation/routes';
import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type MainParamList = {Home: undefined} & AuthParamList &
  CheckParamList &
  ConsultParamList &
  EntryParamList &
  EvidenceParamList &
  ImportParamList &
  JournalParamList &
  OnboardingParamList &
  PlanParamList &
  ReceiptParamList &
  ReportParamList &
  SettingsParamList &
  YearEndParamList;

export type ScreenProps<Name extends keyof MainParamList> = NativeStackScreenProps<
  MainParamList,
  Name
>;

export function useMainNavigation() {
  return useNavigation<NativeStackNavigationProp<MainParamList>>();
}
