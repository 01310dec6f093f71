import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import baseConfig from '../../firebase.dev.json';
import { bundleFunctions, watchFunctions } from '../../functions/scripts/bundleFunctions';
import { DEMO_PROJECT_ID, getDevPorts, type DevPorts } from '../ports';
import { runCommand, startService } from './childProcesses';
import { resolveFromRoot } from './paths';
import { assertPrerequisites } from './prerequisites';
import { registerCleanup } from './runScript';

export const LOOPBACK_HOST = '127.0.0.1';

const DEV_CODEBASES = { default: 'dev/functions/index.ts' };
const MODEL_VARIABLES = ['MODEL_BASE_URL', 'MODEL_NAME', 'MODEL_API_KEY'];

interface BackendOptions {
  portOffset: number;
  /** This machine's address on the local network. Without it, the emulators listen on loopback only. */
  lanAddress?: string;
  /** `watch` bundles the functions again after each edit. `off` starts no Functions emulator. */
  functionsMode?: 'static' | 'watch' | 'off';
  /** The entry file of each functions codebase, by the codebase's name. The default is the dev entry. */
  codebases?: Record<string, string>;
  /** The Firestore emulator keeps all data in its heap. */
  firestoreHeapMebibytes?: number;
  /** Passes the `MODEL_*` variables on. Without it, answers never come from a model server. */
  allowsModelServer?: boolean;
}

interface Codebase {
  name: string;
  entryPath: string;
  /** The directory of the bundle, relative to the repository root. */
  source: string;
}

export interface Backend {
  ports: DevPorts;
  codebases: Codebase[];
  /** The environment of a process that uses this backend. */
  environment: NodeJS.ProcessEnv;
  /** The log of the emulators and of the functions that they run. */
  logPath: string;
}

function createEnvironment({ portOffset, lanAddress, allowsModelServer }: BackendOptions): NodeJS.ProcessEnv {
  const ports = getDevPorts(portOffset);
  const environment: NodeJS.ProcessEnv = {
    ...process.env,
    RIGWRIGHT_PORT_OFFSET: String(portOffset),
    EXPO_PUBLIC_PORT_OFFSET: String(portOffset),
    RIGWRIGHT_PUBLIC_HOST: lanAddress ?? LOOPBACK_HOST,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    // The dev entry needs no Expo account and no internet connection.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  };
  if (!allowsModelServer) MODEL_VARIABLES.forEach((name) => delete environment[name]);
  return environment;
}

function listCodebases({ portOffset, codebases = DEV_CODEBASES }: BackendOptions): Codebase[] {
  return Object.entries(codebases).map(([name, entryPath]) => ({
    name,
    entryPath: resolveFromRoot(entryPath),
    // Under functions/, so that the bundle resolves the packages that npm installs for that workspace.
    source: `${baseConfig.functions.source}/${portOffset}/${name}`,
  }));
}

/** Writes `firebase.dev.json` with this backend's ports, beside it: its paths are relative to the file. */
async function writeEmulatorConfig(options: BackendOptions, codebases: Codebase[]): Promise<string> {
  const ports = getDevPorts(options.portOffset);
  const host = options.lanAddress ? '0.0.0.0' : LOOPBACK_HOST;
  const config = {
    ...baseConfig,
    functions: codebases.map(({ name, source }) => ({ codebase: name, source })),
    emulators: {
      ...baseConfig.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    },
  };
  const configPath = resolveFromRoot(`firebase.dev.${options.portOffset}.json`);
  await writeFile(configPath, JSON.stringify(config, null, 2));
  registerCleanup(() => rm(configPath, { force: true }));
  return configPath;
}

async function buildFunctions(
  { functionsMode }: BackendOptions,
  { entryPath, source }: Codebase,
): Promise<void> {
  if (functionsMode === 'off') return;
  const outputDirectory = resolveFromRoot(source);
  await bundleFunctions(entryPath, outputDirectory);
  if (functionsMode === 'watch') {
    const buildContext = await watchFunctions(entryPath, outputDirectory);
    registerCleanup(() => buildContext.dispose());
  }
}

async function startEmulators(
  options: BackendOptions,
  backend: Backend,
  tempDirectory: string,
): Promise<void> {
  await Promise.all(backend.codebases.map((codebase) => buildFunctions(options, codebase)));
  const configPath = await writeEmulatorConfig(options, backend.codebases);
  const emulatorNames = options.functionsMode === 'off' ? 'auth,firestore' : 'auth,firestore,functions';

  const log = await startService({
    command: 'firebase',
    args: ['emulators:start', '--config', configPath, '--project', DEMO_PROJECT_ID, '--only', emulatorNames],
    environment: {
      ...backend.environment,
      // The CLI keeps one hub locator file per project id in TMPDIR.
      TMPDIR: tempDirectory,
      JAVA_TOOL_OPTIONS: `-Xmx${options.firestoreHeapMebibytes ?? 1_536}m`,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
    },
    workingDirectory: path.dirname(backend.logPath),
    logPath: backend.logPath,
    readyPattern: /All emulators ready/,
  });
  if (log.includes('Failed to load function definition')) {
    throw new Error(`The functions failed to load. ${backend.logPath}:\n${log}`);
  }
}

async function startMailCatcher(
  { ports, environment, logPath }: Backend,
  tempDirectory: string,
): Promise<void> {
  await startService({
    command: 'maildev',
    args: [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${ports.smtp}`,
      `--web-ip=${LOOPBACK_HOST}`,
      `--web=${ports.mailInbox}`,
      '--hide-extensions=STARTTLS',
    ],
    environment: { ...environment, TMPDIR: tempDirectory },
    workingDirectory: tempDirectory,
    logPath: path.join(path.dirname(logPath), 'maildev.log'),
    readyPattern: new RegExp(`:${ports.mailInbox}`),
  });
}

/** Starts the emulators, empty, and the mail catcher. Call it inside `runScript`, which stops them. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  assertPrerequisites();
  const logDirectory = resolveFromRoot(`.tmp/backend-${options.portOffset}`);
  await mkdir(logDirectory, { recursive: true });
  // Outside the checkout, because it holds Unix sockets, whose paths are limited to about 100 bytes.
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'rigwright-'));
  registerCleanup(() => rm(tempDirectory, { recursive: true, force: true }));

  const backend: Backend = {
    ports: getDevPorts(options.portOffset),
    codebases: listCodebases(options),
    environment: createEnvironment(options),
    logPath: path.join(logDirectory, 'emulators.log'),
  };
  await Promise.all([
    startEmulators(options, backend, tempDirectory),
    startMailCatcher(backend, tempDirectory),
  ]);
  return backend;
}

/** Loads the demo companies into `backend`. */
export async function seedBackend(backend: Backend): Promise<void> {
  const args = ['--import', 'tsx', 'dev/scripts/seed.ts'];
  const exitCode = await runCommand(process.execPath, args, backend.environment);
  if (exitCode !== 0) throw new Error(`Loading the demo data failed with exit code ${exitCode}.`);
}
