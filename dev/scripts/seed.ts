import { seedDemoData } from '../seed';
import { runScript } from './runScript';

runScript(async () => {
  // Without these variables, the Admin SDK would write the demo data to a real project.
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set. Run npm run dev.');
  }
  await seedDemoData();
  return 0;
});
