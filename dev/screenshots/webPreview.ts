import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { getDevPorts } from '../ports';
import { LOOPBACK_HOST } from '../scripts/backend';
import { runCommand } from '../scripts/childProcesses';
import { resolveFromRoot } from '../scripts/paths';

/** Exports the dev entry for the web, serves it on loopback until the script exits, and returns its URL. */
export async function startWebPreview(portOffset: number): Promise<string> {
  const outputDirectory = resolveFromRoot(`dev/dist/${portOffset}`);
  const exitCode = await runCommand(
    'expo',
    ['export', '--platform=web', '--no-minify', '--max-workers=2', `--output-dir=${outputDirectory}`],
    { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_PORT_OFFSET: String(portOffset) },
    { workingDirectory: resolveFromRoot('dev'), isQuiet: true },
  );
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}.`);

  const port = getDevPorts(portOffset).metro;
  await once(createServer(sirv(outputDirectory, { single: true })).listen(port, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${port}`;
}
