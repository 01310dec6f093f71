import { Stack } from '../Stack';

export const fleetScreens = <Stack.Group>{null}</Stack.Group>;
