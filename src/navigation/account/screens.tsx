import { Stack } from '../Stack';

export const signedOutScreens = <Stack.Group>{null}</Stack.Group>;

export const withoutCompanyScreens = <Stack.Group>{null}</Stack.Group>;

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
