import { InviteCodeScreen } from '../../screens/team/InviteCodeScreen';
import { JoinScreen } from '../../screens/team/JoinScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import { Stack } from '../Stack';

export const teamScreens = <Stack.Screen name="Team" component={TeamScreen} />;

/** An invite link can arrive in any session state, so every navigator has these screens. */
export const joinScreens = (
  <Stack.Group>
    <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
  </Stack.Group>
);
