import { emailField, LANGUAGES, nameField } from '@repair-record/core';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { createCompany, type SignIn } from '../accounts/companies';
import { setPassword } from '../accounts/members';
import { newPassword } from '../accounts/secrets';
import { readConfig } from '../config';
import { openContext, type AppContext } from '../context';
import { describeIssue } from '../http/apiError';
import { fileTimestamp } from '../time';
import { backUp } from './backup';
import { restore } from './restore';

const USAGE = `Usage: npm run admin -- <command>

  create-company <name> <email> [--language ${LANGUAGES.join('|')}]
  reset-password <email>
  backup [folder]
  restore <folder>`;

type Command = (context: AppContext) => Promise<void>;

// npm runs a script in the project's root, and says where the person was.
const folderField = v.pipe(
  v.string(),
  v.transform((path) => resolve(process.env.INIT_CWD ?? '', path)),
);

function read<S extends v.GenericSchema>(schema: S, input: unknown): v.InferOutput<S> {
  const parsed = v.safeParse(schema, input);
  if (!parsed.success) throw new Error(`${describeIssue(parsed.issues[0])}\n\n${USAGE}`);
  return parsed.output;
}

function showSignIn({ email, password }: SignIn): void {
  console.log(`E-mail:   ${email}\nPassword: ${password}  (shown only this once)`);
}

function reportMissing(refs: string[]): void {
  if (refs.length > 0) throw new Error(`These files could not be found: ${refs.join(', ')}`);
}

function chooseCommand(): Command {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string', default: 'en' }, help: { type: 'boolean' } },
  });
  const [command, first, second, ...extra] = positionals;
  if (extra.length > 0) throw new Error(`Put a name with spaces in quotes.\n\n${USAGE}`);

  switch (values.help ? 'help' : command) {
    case 'create-company': {
      const company = read(
        v.object({ name: nameField, email: emailField, language: v.picklist(LANGUAGES) }),
        { name: first, email: second, language: values.language },
      );
      return async ({ db }) => showSignIn(await createCompany(db, company));
    }
    case 'reset-password': {
      const { email } = read(v.object({ email: emailField }), { email: first });
      return async ({ db }) => {
        const { id } = await db
          .selectFrom('members')
          .select('id')
          .where('email', '=', email)
          .executeTakeFirstOrThrow(() => new Error(`${email} has no account.`));
        const password = newPassword();
        await setPassword(db, id, password);
        showSignIn({ email, password });
      };
    }
    case 'backup':
      return async (context) => {
        const fallback = join(context.config.dataDir, 'backups', fileTimestamp());
        const folder = read(folderField, first ?? fallback);
        const missing = await backUp(context, folder);
        console.log(`Backed up to ${folder}`);
        reportMissing(missing);
      };
    case 'restore': {
      const { folder } = read(v.object({ folder: folderField }), { folder: first });
      return async (context) => {
        const missing = await restore(context, folder);
        console.log('Restored. Devices will send again what they hold from after the backup.');
        reportMissing(missing);
      };
    }
    case 'help':
      console.log(USAGE);
      return process.exit(0);
    default:
      throw new Error(USAGE);
  }
}

try {
  const command = chooseCommand();
  const context = await openContext(readConfig());
  await command(context).finally(() => context.db.destroy());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
