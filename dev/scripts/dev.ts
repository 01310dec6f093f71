import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEMO_USERS } from '../demoUsers';
import { LOOPBACK_HOST, seedBackend, startBackend, type Backend } from './backend';
import { runCommand } from './childProcesses';
import { getPortOffset } from './portOffset';
import { runScript } from './runScript';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function printInstructions({ ports, logPath }: Backend, lanAddress: string | undefined): void {
  const userLines = Object.values(DEMO_USERS).map(
    ({ email, password, description }) => `  ${email.padEnd(34)} ${password}  ${description}`,
  );
  const networkNotice = lanAddress
    ? `Every device on this network can reach the emulators at ${lanAddress}. They hold only demo data.\n` +
      'To stay on this machine, run: npm run dev -- --localhost'
    : 'Only this machine can reach the app and the emulators.';
  console.log(`
Rigwright is ready.

  Phone     exp://${lanAddress ?? LOOPBACK_HOST}:${ports.metro} in Expo Go, or scan the QR code below
  Browser   http://localhost:${ports.metro}
  Email     http://${LOOPBACK_HOST}:${ports.mailInbox}
  Logs      ${logPath}

Test logins
${userLines.join('\n')}

${networkNotice}
Ctrl-C stops everything and discards the data.
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { localhost: { type: 'boolean' } } });
  const lanAddress = values.localhost ? undefined : findLanAddress();

  console.log('Starting the emulators...');
  const backend = await startBackend({
    portOffset: getPortOffset('dev'),
    lanAddress,
    functionsMode: 'watch',
    allowsModelServer: true,
  });
  console.log('Loading the demo data...');
  await seedBackend(backend);
  printInstructions(backend, lanAddress);

  return runCommand(
    'expo',
    ['start', 'dev', `--port=${backend.ports.metro}`, lanAddress ? '--lan' : '--localhost'],
    {
      ...backend.environment,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK_HOST,
      // Metro cannot serve a lazy bundle for a module outside dev/, its server root.
      EXPO_NO_METRO_LAZY: '1',
    },
  );
});
