import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useTheme } from '../context/ThemeContext';
import { type RootStackParamList } from './types';

/** A themed container that opens Join whenever `inviteToken` gets a value. */
export function AppNavigationContainer({
  inviteToken,
  children,
}: PropsWithChildren<{ inviteToken: string | null }>): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  useEffect(() => {
    if (isReady && inviteToken !== null) navigationRef.navigate('Join', { token: inviteToken });
  }, [inviteToken, isReady, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)}>
      {children}
    </NavigationContainer>
  );
}
