import { seedDemoData } from '../seed';
import { runScript } from './runScript';

runScript(async () => {
  await seedDemoData();
  return 0;
});
