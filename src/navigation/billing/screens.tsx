import { PlanScreen } from '../../screens/billing/PlanScreen';
import { Stack } from '../Stack';

export const billingScreens = <Stack.Screen name="Plan" component={PlanScreen} />;
