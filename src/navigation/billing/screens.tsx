import { Stack } from '../Stack';

export const billingScreens = <Stack.Group>{null}</Stack.Group>;
