import { constants } from 'node:os';

type Cleanup = () => Promise<unknown>;

const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers `cleanup` to run before the script exits. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await cleanup().catch(console.error);
  }
  process.exit(exitCode);
}

function exitWithError(error: unknown): void {
  if (isExiting) return;
  console.error(error instanceof Error ? `\n${error.message}` : error);
  void exitAfterCleanup(1);
}

/** Runs `main`, then exits with the code it returns. Cleanups also run after an error and on Ctrl-C. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of EXIT_SIGNALS) {
    process.on(signal, () => void exitAfterCleanup(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', exitWithError);
  main().then(exitAfterCleanup, exitWithError);
}
