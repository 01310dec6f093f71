import { spawnSync } from 'node:child_process';

interface Prerequisite {
  name: string;
  command: string;
  minimumMajorVersion: number;
  installHint: string;
}

const PREREQUISITES: Prerequisite[] = [
  { name: 'Java', command: 'java', minimumMajorVersion: 17, installHint: 'Install a JDK or JRE.' },
  {
    name: 'The Firebase CLI',
    command: 'firebase',
    minimumMajorVersion: 14,
    installHint: 'Run: npm install --global firebase-tools@14',
  },
];

/** Returns 0 when `command` is not on PATH. */
function getMajorVersion(command: string): number {
  const { stdout } = spawnSync(command, ['--version'], { encoding: 'utf8' });
  return Number(stdout?.match(/\d+/)?.[0] ?? 0);
}

/** Throws an error that names each missing or outdated program and how to install it. */
export function assertPrerequisites(): void {
  const messages = PREREQUISITES.filter(
    ({ command, minimumMajorVersion }) => getMajorVersion(command) < minimumMajorVersion,
  ).map(
    ({ name, minimumMajorVersion, installHint }) =>
      `${name} ${minimumMajorVersion} or later must be on PATH. ${installHint}`,
  );
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
