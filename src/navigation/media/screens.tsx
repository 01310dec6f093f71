import { Stack } from '../Stack';

export const mediaScreens = <Stack.Group>{null}</Stack.Group>;
