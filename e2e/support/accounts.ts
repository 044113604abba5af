import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** An account that is not verified yet. `api` is an administrator's. */
export async function invite(api, { email, role = 'member' }) {
  const { member, password } = await api.call('POST', '/members', { email, role });
  return { email: member.email, password };
}

/** The link in the latest mail to that address, from the server's mail folder. */
export function verificationLink(server, email) {
  const folder = join(server.dataDir, 'mail');
  const mail = readdirSync(folder)
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .findLast((text) => text.startsWith(`To: ${email}\n`));
  return mail.match(/^http\S+$/m)[0];
}

export async function addMember(server, api, invitation) {
  const account = await invite(api, invitation);
  const reply = await fetch(verificationLink(server, account.email));
  if (!reply.ok) throw new Error(`The verification link answered ${reply.status}`);
  return account;
}
