import { type ReactElement } from 'react';

import { JobQueueProvider } from '../context/JobQueueContext';
import { usePendingInvite } from '../context/PendingInviteContext';
import { SessionContext } from '../context/SessionContext';
import { useSessionState, type SessionState } from '../hooks/account/useSessionState';
import { StartupScreen } from '../screens/account/StartupScreen';
import { accountScreens, signedOutScreens, withoutCompanyScreens } from './account/screens';
import { AppNavigationContainer } from './AppNavigationContainer';
import { billingScreens } from './billing/screens';
import { chatScreens } from './chat/screens';
import { fleetScreens } from './fleet/screens';
import { mediaScreens } from './media/screens';
import { serviceJobScreens } from './serviceJob/screens';
import { Stack } from './Stack';
import { joinScreens, teamScreens } from './team/screens';

const SCREEN_OPTIONS = { headerShown: false };

function SessionNavigator({ state }: { state: SessionState }): ReactElement {
  switch (state.status) {
    case 'loading':
      return (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Startup">
            {() => <StartupScreen error={state.error} onRetry={state.retry} />}
          </Stack.Screen>
        </Stack.Navigator>
      );
    case 'signedOut':
    case 'withoutCompany':
      return (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {state.status === 'signedOut' ? signedOutScreens : withoutCompanyScreens}
          {joinScreens}
        </Stack.Navigator>
      );
    case 'active':
      return (
        <SessionContext value={state.session}>
          <JobQueueProvider>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
              {chatScreens}
              {accountScreens}
              {billingScreens}
              {fleetScreens}
              {mediaScreens}
              {serviceJobScreens}
              {teamScreens}
              {joinScreens}
            </Stack.Navigator>
          </JobQueueProvider>
        </SessionContext>
      );
  }
}

export function RootNavigator(): ReactElement {
  const state = useSessionState();
  const { pendingToken } = usePendingInvite();

  return (
    <AppNavigationContainer key={state.status} inviteToken={state.status === 'loading' ? null : pendingToken}>
      <SessionNavigator state={state} />
    </AppNavigationContainer>
  );
}
