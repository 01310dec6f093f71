import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './paths';
import { registerCleanup } from './runScript';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

interface CommandOptions {
  workingDirectory?: string;
  /** Shows only the command's error output. */
  isQuiet?: boolean;
}

interface ServiceOptions {
  command: string;
  args: string[];
  environment: NodeJS.ProcessEnv;
  workingDirectory: string;
  logPath: string;
  /** Matches the log once the service accepts requests. */
  readyPattern: RegExp;
}

function isRunning(child: ChildProcess): boolean {
  return child.pid !== undefined && child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Runs `command` on this terminal and returns its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  environment: NodeJS.ProcessEnv,
  { workingDirectory = ROOT_DIRECTORY, isQuiet = false }: CommandOptions = {},
): Promise<number> {
  const child = spawn(command, args, {
    cwd: workingDirectory,
    env: environment,
    stdio: ['inherit', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  registerCleanup(() => stopProcess(child));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Starts a background process that runs until the script exits, and returns its log once it is ready. */
export async function startService(options: ServiceOptions): Promise<string> {
  const { command, args, environment, workingDirectory, logPath, readyPattern } = options;
  const logDescriptor = openSync(logPath, 'w');
  // Detached, so that Ctrl-C does not reach it too: on a second signal the Firebase CLI abandons its JVM.
  const child = spawn(command, args, {
    cwd: workingDirectory,
    env: environment,
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);
  registerCleanup(() => stopProcess(child));

  const deadline = Date.now() + START_TIMEOUT_MS;
  let log = '';
  while (isRunning(child) && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    log = readFileSync(logPath, 'utf8');
    if (readyPattern.test(log)) return log;
  }
  throw new Error(`${command} did not start. ${logPath}:\n${log}`);
}
