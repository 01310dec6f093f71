import { ReportScreen } from '../../screens/serviceJob/ReportScreen';
import { ServiceJobScreen } from '../../screens/serviceJob/ServiceJobScreen';
import { ServiceScreen } from '../../screens/serviceJob/ServiceScreen';
import { Stack } from '../Stack';

export const serviceJobScreens = (
  <Stack.Group>
    <Stack.Screen name="Service" component={ServiceScreen} />
    <Stack.Screen name="ServiceJob" component={ServiceJobScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
  </Stack.Group>
);
