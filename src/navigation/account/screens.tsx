import { Stack } from '../Stack';

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
