import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { SessionContext } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useSessionState } from '../hooks/account/useSessionState';
import { StartupScreen } from '../screens/account/StartupScreen';
import { accountScreens, signedOutScreens, withoutCompanyScreens } from './account/screens';
import { billingScreens } from './billing/screens';
import { chatScreens } from './chat/screens';
import { fleetScreens } from './fleet/screens';
import { mediaScreens } from './media/screens';
import { serviceJobScreens } from './serviceJob/screens';
import { Stack } from './Stack';
import { teamScreens } from './team/screens';

const SCREEN_OPTIONS = { headerShown: false };

export function RootNavigator(): ReactElement {
  const state = useSessionState();
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer key={state.status} theme={navigationTheme}>
      {state.status === 'active' ? (
        <SessionContext value={state.session}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {chatScreens}
            {accountScreens}
            {billingScreens}
            {fleetScreens}
            {mediaScreens}
            {serviceJobScreens}
            {teamScreens}
          </Stack.Navigator>
        </SessionContext>
      ) : (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {state.status === 'loading' && (
            <Stack.Screen name="Startup">
              {() => <StartupScreen error={state.error} onRetry={state.retry} />}
            </Stack.Screen>
          )}
          {state.status === 'signedOut' && signedOutScreens}
          {state.status === 'withoutCompany' && withoutCompanyScreens}
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
