import { DefectsScreen } from '../../screens/fleet/DefectsScreen';
import { PastServiceFormScreen } from '../../screens/fleet/PastServiceFormScreen';
import { ReadingLogScreen } from '../../screens/fleet/ReadingLogScreen';
import { RecallFormScreen } from '../../screens/fleet/RecallFormScreen';
import { RecallsScreen } from '../../screens/fleet/RecallsScreen';
import { ServicePlanFormScreen } from '../../screens/fleet/ServicePlanFormScreen';
import { VehicleFormScreen } from '../../screens/fleet/VehicleFormScreen';
import { VehicleScreen } from '../../screens/fleet/VehicleScreen';
import { VehiclesScreen } from '../../screens/fleet/VehiclesScreen';
import { Stack } from '../Stack';

export const fleetScreens = (
  <Stack.Group>
    <Stack.Screen name="Vehicles" component={VehiclesScreen} />
    <Stack.Screen name="Vehicle" component={VehicleScreen} getId={({ params }) => params.vehicleId} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <Stack.Screen name="ServicePlanForm" component={ServicePlanFormScreen} />
    <Stack.Screen name="PastServiceForm" component={PastServiceFormScreen} />
    <Stack.Screen name="ReadingLog" component={ReadingLogScreen} />
    <Stack.Screen name="Recalls" component={RecallsScreen} />
    <Stack.Screen name="RecallForm" component={RecallFormScreen} />
    <Stack.Screen name="Defects" component={DefectsScreen} />
  </Stack.Group>
);
