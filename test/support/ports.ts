import { getDevPorts } from '../../dev/ports';

/** The ports of the backend that `npm test` has started. */
export const emulatorPorts = getDevPorts(Number(process.env.RIGWRIGHT_PORT_OFFSET ?? 0));
