import { getDevPorts } from '../../dev/ports';
import { waitUntil } from './waitUntil';

const { mailInbox } = getDevPorts(Number(process.env.RIGWRIGHT_PORT_OFFSET ?? 0));

/** Returns the emails that the mail catcher has received for `address`. */
export async function readEmails(address) {
  const emails = await (await fetch(`http://127.0.0.1:${mailInbox}/api/email`)).json();
  return emails.filter((email) => email.to.some((recipient) => recipient.address === address));
}

export function waitForEmail(address) {
  return waitUntil(async () => (await readEmails(address))[0]);
}
