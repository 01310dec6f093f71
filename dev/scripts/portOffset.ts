const MAX_PORT_OFFSET = 10_000;

/** Each script has its own ports, so that tests and screenshots can run beside `npm run dev`. */
const SCRIPT_OFFSETS = { dev: 0, test: 20, screenshots: 40, bench: 60 };

/** Returns `RIGWRIGHT_PORT_OFFSET` (default 0) plus the offset of `scriptName`. */
export function getPortOffset(scriptName: keyof typeof SCRIPT_OFFSETS): number {
  const value = process.env.RIGWRIGHT_PORT_OFFSET || '0';
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT_OFFSET) {
    throw new Error(
      `RIGWRIGHT_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, but is "${value}".`,
    );
  }
  return Number(value) + SCRIPT_OFFSETS[scriptName];
}
