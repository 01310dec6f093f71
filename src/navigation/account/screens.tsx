import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { CompanySettingsScreen } from '../../screens/account/CompanySettingsScreen';
import { CreateCompanyScreen } from '../../screens/account/CreateCompanyScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../../screens/account/ForgotPasswordScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SignUpScreen } from '../../screens/account/SignUpScreen';
import { Stack } from '../Stack';

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
  </Stack.Group>
);

export const withoutCompanyScreens = (
  <Stack.Group>
    <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
