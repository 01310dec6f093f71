import { Stack } from '../Stack';

export const chatScreens = <Stack.Group>{null}</Stack.Group>;
