import { type Recall } from '@rigwright/domain';

export type FleetParamList = {
  Vehicles: undefined;
  Vehicle: { vehicleId: string };
  /** Without `vehicleId`, a new vehicle. */
  VehicleForm: { vehicleId: string } | undefined;
  /** Without `planId`, a new plan. */
  ServicePlanForm: { vehicleId: string; planId?: string };
  PastServiceForm: { vehicleId: string };
  ReadingLog: { vehicleId: string };
  Recalls: { vehicleId: string };
  /** Without `recall`, a new recall. */
  RecallForm: { vehicleId: string; recall?: Recall };
  Defects: { vehicleId: string };
};
