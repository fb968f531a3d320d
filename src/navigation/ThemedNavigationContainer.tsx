import {useColors} from '@/theme/colors';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';

export function ThemedNavigationContainer({children}: {children: ReactNode}) {
  const colors = useColors();
  const theme = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.page}};
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
