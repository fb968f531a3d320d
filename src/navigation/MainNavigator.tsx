import {AUTH_SCREENS} from '@/features/auth/presentation/routes';
import {CHECK_SCREENS} from '@/features/check/presentation/routes';
import {CONSULT_SCREENS} from '@/features/consult/presentation/routes';
import {ENTRY_SCREENS} from '@/features/entry/presentation/routes';
import {EVIDENCE_SCREENS} from '@/features/evidence/presentation/routes';
import {IMPORT_SCREENS} from '@/features/imports/presentation/routes';
import {JOURNAL_SCREENS} from '@/features/journal/presentation/routes';
import {ONBOARDING_SCREENS} from '@/features/onboarding/presentation/routes';
import {PLAN_SCREENS} from '@/features/plan/presentation/routes';
import {RECEIPT_SCREENS} from '@/features/receipts/presentation/routes';
import {REPORT_SCREENS} from '@/features/reports/presentation/routes';
import {SETTINGS_SCREENS} from '@/features/settings/presentation/routes';
import {YEAR_END_SCREENS} from '@/features/yearEnd/presentation/routes';
import {HomeScreen} from '@/features/home/presentation/HomeScreen';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {MainParamList, ScreenProps} from './routes';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const SCREENS: {[Name in keyof MainParamList]?: ComponentType<ScreenProps<Name>>} = {
  Home: HomeScreen,
  ...AUTH_SCREENS,
  ...CHECK_SCREENS,
  ...CONSULT_SCREENS,
  ...ENTRY_SCREENS,
  ...EVIDENCE_SCREENS,
  ...IMPORT_SCREENS,
  ...JOURNAL_SCREENS,
  ...ONBOARDING_SCREENS,
  ...PLAN_SCREENS,
  ...RECEIPT_SCREENS,
  ...REPORT_SCREENS,
  ...SETTINGS_SCREENS,
  ...YEAR_END_SCREENS,
};

const Stack = createNativeStackNavigator();

export function MainNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator initialRouteName="Home" screenOptions={{headerShown: false}}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
