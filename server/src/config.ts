import { emailField, LANGUAGES, LIMITS, nameField } from '@repair-record/core';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';

const urlField = (...protocols: string[]) =>
  v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && protocols.includes(new URL(url).protocol),
      `expected a URL that starts with ${protocols.join('// or ')}//`,
    ),
  );

const PORT_RULE = 'expected a number up to 65535';
const PASSWORD_RULE = `expected at least ${LIMITS.minPasswordLength} characters`;

const settingsSchema = v.object({
  PORT: v.optional(
    v.pipe(v.string(), v.digits(PORT_RULE), v.transform(Number), v.maxValue(65535, PORT_RULE)),
    '3000',
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PUBLIC_URL: v.optional(urlField('http:', 'https:')),
  DATA_DIR: v.optional(v.string(), 'data'),
  DATABASE_URL: v.optional(urlField('postgres:', 'postgresql:')),
  SMTP_URL: v.optional(urlField('smtp:', 'smtps:')),
  MAIL_FROM: v.optional(v.string()),
  ADMIN_EMAIL: v.optional(emailField, 'admin@example.com'),
  ADMIN_PASSWORD: v.optional(
    v.pipe(v.string(), v.minLength(LIMITS.minPasswordLength, PASSWORD_RULE)),
  ),
  COMPANY_NAME: v.optional(nameField, 'My company'),
  COMPANY_LANGUAGE: v.optional(v.picklist(LANGUAGES), 'en'),
});

export type Config = ReturnType<typeof readConfig>;

/** An empty setting counts as unset. */
export function readConfig(env: Record<string, string | undefined> = process.env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = v.safeParse(settingsSchema, given);
  if (!parsed.success) {
    const [issue] = parsed.issues;
    throw new Error(`The setting ${v.getDotPath(issue)} is not valid: ${issue.message}`);
  }
  const settings = parsed.output;
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: resolve(settings.DATA_DIR),
    webDir: fileURLToPath(new URL('../../build/web', import.meta.url)),
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    firstCompany: {
      name: settings.COMPANY_NAME,
      language: settings.COMPANY_LANGUAGE,
      email: settings.ADMIN_EMAIL,
      password: settings.ADMIN_PASSWORD,
    },
  };
}
