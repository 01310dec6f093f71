import { startBackend } from './backend';
import { runCommand } from './childProcesses';
import { checkIndexes } from './checkIndexes';
import { getPortOffset } from './portOffset';
import { runScript } from './runScript';

const DEVICE_PROJECTS = ['ios', 'android'];
const EMULATOR_PROJECTS = ['server', ...DEVICE_PROJECTS];

/** Tells whether Jest, given `jestArgs`, may run one of `projectNames`. */
function isAnyProjectSelected(jestArgs: string[], projectNames: string[]): boolean {
  const words = jestArgs.flatMap((arg) => arg.split('='));
  return !words.includes('--selectProjects') || projectNames.some((name) => words.includes(name));
}

runScript(async () => {
  const jestArgs = process.argv.slice(2);
  if (!isAnyProjectSelected(jestArgs, EMULATOR_PROJECTS)) {
    return runCommand('jest', jestArgs, process.env);
  }

  console.log('Starting the emulators...');
  const backend = await startBackend({
    portOffset: getPortOffset('test'),
    functionsMode: isAnyProjectSelected(jestArgs, DEVICE_PROJECTS) ? 'static' : 'off',
  });
  const jestExitCode = await runCommand('jest', jestArgs, backend.environment);
  if (jestExitCode !== 0) console.error(`Emulator and function logs: ${backend.logPath}`);

  await checkIndexes(backend.ports.firestore);
  return jestExitCode;
});
