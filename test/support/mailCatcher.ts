import { emulatorPorts } from './ports';
import { waitUntil } from './waitUntil';

/** Returns the emails that the mail catcher has received for `address`. */
export async function readEmails(address) {
  const emails = await (await fetch(`http://127.0.0.1:${emulatorPorts.mailInbox}/api/email`)).json();
  return emails.filter((email) => email.to.some((recipient) => recipient.address === address));
}

export function waitForEmail(address) {
  return waitUntil(async () => (await readEmails(address))[0]);
}
