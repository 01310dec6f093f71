import { Stack } from '../Stack';

export const serviceJobScreens = <Stack.Group>{null}</Stack.Group>;
