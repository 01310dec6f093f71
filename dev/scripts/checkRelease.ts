import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEMO_USERS } from '../demoUsers';
import { DEMO_PROJECT_ID } from '../ports';
import { runCommand } from './childProcesses';
import { resolveFromRoot } from './paths';
import { registerCleanup, runScript } from './runScript';

const APP_OUTPUT_DIRECTORY = resolveFromRoot('dist');
const FUNCTIONS_OUTPUT_DIRECTORY = resolveFromRoot('functions/dist');
const DEV_SOURCE_PATTERN = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;
const DEV_STRINGS = [
  DEMO_PROJECT_ID,
  ...Object.values(DEMO_USERS).flatMap(({ email, password }) => [email, password]),
];

/** Loads the bundle, then each dependency, because the bundle imports some only on first use. */
const LOAD_FUNCTIONS_SCRIPT = `
  const { readFileSync } = require('node:fs');
  const functionCount = Object.keys(require('./index.js')).length;
  if (functionCount === 0) throw new Error('index.js exports no function.');
  const lazyImports = readFileSync('index.js', 'utf8').matchAll(/\\bimport\\("([^"]+)"\\)/g);
  Promise.all([...lazyImports].map(([, specifier]) => import(specifier))).then(() =>
    console.log(functionCount + ' functions load outside the checkout.'),
  );
`;

async function runOrThrow(command: string, args: string[], workingDirectory?: string): Promise<void> {
  const environment = { ...process.env, EXPO_OFFLINE: '1', METADATA_SERVER_DETECTION: 'none' };
  const exitCode = await runCommand(command, args, environment, { workingDirectory });
  if (exitCode !== 0) throw new Error(`${command} ${args[0]} failed with exit code ${exitCode}.`);
}

/** Throws if a bundle under `directory` holds a dev source file or a demo user's credentials. */
async function assertNoDevCode(directory: string): Promise<void> {
  const mapNames = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.map'));
  if (mapNames.length === 0) throw new Error(`${directory} has no source map.`);

  for (const mapName of mapNames) {
    const bundlePath = path.join(directory, mapName.replace(/\.map$/, ''));
    const bundle = await readFile(bundlePath);
    const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const devSources = sources
      .map((source) => source.replace(resolveFromRoot('.'), ''))
      .filter((source) => !source.includes('node_modules/') && DEV_SOURCE_PATTERN.test(source));
    const findings = [...devSources, ...DEV_STRINGS.filter((text) => bundle.includes(text))];
    if (findings.length > 0) throw new Error(`${bundlePath} contains ${findings.join(', ')}.`);
    console.log(`${bundlePath}: ${sources.length} modules, no dev code, no demo credentials.`);
  }
}

async function checkAppBundles(): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runOrThrow('expo', [
    'export',
    '--platform=android',
    '--platform=ios',
    '--source-maps',
    ...bytecodeArgs,
  ]);
  await assertNoDevCode(APP_OUTPUT_DIRECTORY);
}

async function checkFunctionsBundle(): Promise<void> {
  await runOrThrow('npm', ['run', 'build:functions']);
  await assertNoDevCode(FUNCTIONS_OUTPUT_DIRECTORY);

  // Inside the checkout, an undeclared dependency would resolve from the root node_modules.
  const copyDirectory = await mkdtemp(path.join(tmpdir(), 'rigwright-functions-'));
  registerCleanup(() => rm(copyDirectory, { recursive: true, force: true }));
  await cp(FUNCTIONS_OUTPUT_DIRECTORY, copyDirectory, { recursive: true });
  await runOrThrow('npm', ['install', '--no-audit', '--no-fund', '--loglevel=error'], copyDirectory);
  await runOrThrow(process.execPath, ['--eval', LOAD_FUNCTIONS_SCRIPT], copyDirectory);
}

runScript(async () => {
  await checkFunctionsBundle();
  await checkAppBundles();
  return 0;
});
