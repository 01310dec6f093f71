import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, context, type BuildContext, type BuildOptions } from 'esbuild';
import functionsManifest from '../package.json';

const LOCKFILE_PATH = path.resolve(__dirname, '../../package-lock.json');
const NODE_RUNTIME_VERSION = '24';

/** The workspace package is not in the registry, and loading the many files of `openai` delays a cold answer. */
const BUNDLED_PACKAGES = ['@rigwright/domain', 'openai'];

/** Cloud Functions installs these from the registry. */
const EXTERNAL_PACKAGES = Object.keys(functionsManifest.dependencies).filter(
  (name) => !BUNDLED_PACKAGES.includes(name),
);

interface Lockfile {
  packages: Record<string, { version?: string }>;
}

function getLockedVersion(lockfile: Lockfile, name: string): string {
  const entry =
    lockfile.packages[`functions/node_modules/${name}`] ?? lockfile.packages[`node_modules/${name}`];
  if (!entry?.version) {
    throw new Error(`package-lock.json has no version for ${name}. Run npm install.`);
  }
  return entry.version;
}

async function writeManifest(outputDirectory: string): Promise<void> {
  const lockfile: Lockfile = JSON.parse(await readFile(LOCKFILE_PATH, 'utf8'));
  const manifest = {
    name: 'rigwright-functions',
    private: true,
    main: 'index.js',
    engines: { node: NODE_RUNTIME_VERSION },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, getLockedVersion(lockfile, name)]),
    ),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

function getBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    sourcemap: true,
    logLevel: 'warning',
  };
}

/** Bundles `entryPath` into `outputDirectory` as a package that Firebase can deploy or emulate. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await writeManifest(outputDirectory);
  await build(getBuildOptions(entryPath, outputDirectory));
}

/** Bundles `entryPath` again after each source change, until the returned context is disposed. */
export async function watchFunctions(entryPath: string, outputDirectory: string): Promise<BuildContext> {
  const buildContext = await context(getBuildOptions(entryPath, outputDirectory));
  await buildContext.watch();
  return buildContext;
}
