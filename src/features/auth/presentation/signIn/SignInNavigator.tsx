import {ThemedNavigationContainer} from '@/navigation/ThemedNavigationContainer';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSessionState} from '../useSession';
import {CredentialsScreen, type SignInParamList} from './CredentialsScreen';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator() {
  const email = useSessionState().deviceSignIn?.user.email ?? '';
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="signIn" component={CredentialsScreen} initialParams={{email}} />
        <Stack.Screen name="signUp" component={CredentialsScreen} />
        <Stack.Screen name="reset" component={CredentialsScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
