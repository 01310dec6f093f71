/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const DEMO_PROJECT_ID = 'demo-rigwright';

export interface DevPorts {
  metro: number;
  auth: number;
  firestore: number;
  firestoreWebsocket: number;
  functions: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
  smtp: number;
  mailInbox: number;
}

/**
 * Returns the ports of one backend. They span fewer than 20 numbers, so two offsets that differ by 20 or
 * more never collide.
 */
export function getDevPorts(offset: number): DevPorts {
  const basePort = 18_000 + offset;
  return {
    metro: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    firestoreWebsocket: basePort + 3,
    functions: basePort + 4,
    hub: basePort + 5,
    logging: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
    smtp: basePort + 9,
    mailInbox: basePort + 10,
  };
}
