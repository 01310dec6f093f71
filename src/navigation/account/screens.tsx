import { SignInScreen } from '../../screens/account/SignInScreen';
import { Stack } from '../Stack';

export const signedOutScreens = <Stack.Screen name="SignIn" component={SignInScreen} />;

export const withoutCompanyScreens = <Stack.Group>{null}</Stack.Group>;

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
