import { addServiceRecord } from './addServiceRecord';
import { closeDefect, closeRecall } from './closeFinding';
import { correctReading } from './correctReading';
import { dailyReminders } from './dailyReminders';
import { deleteServicePlan } from './deleteServicePlan';
import { deleteServiceRecord } from './deleteServiceRecord';
import { deleteVehicle } from './deleteVehicle';
import { saveRecall } from './saveRecall';
import { saveServicePlan } from './saveServicePlan';
import { saveVehicle } from './saveVehicle';
import { setVehicleStatus } from './setVehicleStatus';
import { updateReading } from './updateReading';

export const fleetFunctions = {
  addServiceRecord,
  closeDefect,
  closeRecall,
  correctReading,
  dailyReminders,
  deleteServicePlan,
  deleteServiceRecord,
  deleteVehicle,
  saveRecall,
  saveServicePlan,
  saveVehicle,
  setVehicleStatus,
  updateReading,
};
