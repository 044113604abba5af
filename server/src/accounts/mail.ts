import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { writeDurably } from '../media/durableFile';
import { fileTimestamp } from '../time';

interface Mail {
  from: string;
  to: string;
  subject: string;
  text: string;
}

// An administrator is waiting for the answer.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 15_000 };

/** Without SMTP_URL, mail goes to the data folder, as plain text whose link can be copied. */
export async function sendMail({ smtpUrl, dataDir }: Config, mail: Mail): Promise<void> {
  if (smtpUrl) {
    await createTransport({ url: smtpUrl, ...TIMEOUTS }).sendMail(mail);
    return;
  }
  const folder = join(dataDir, 'mail');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const name = `${fileTimestamp()}-${randomUUID().slice(0, 8)}.txt`;
  const text = `To: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`;
  await writeDurably(join(folder, name), Buffer.from(text));
}
