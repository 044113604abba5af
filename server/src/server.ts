import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { createFirstCompany, type SignIn } from './accounts/companies';
import { buildApp } from './app';
import type { Config } from './config';
import { openContext, type AppContext } from './context';
import { startHousekeeping } from './housekeeping';
import { publicUrl } from './http/publicUrl';
import { logError } from './log';

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: AppContext;
  /** Set when this start created the first company. */
  firstSignIn?: SignIn;
  /** Lets the requests in hand finish, then closes the database. */
  close(): Promise<void>;
}

/**
 * While SQLite waits for another process's write, such as a restore, no request is served. So the
 * server waits only as long as an ordinary write takes, and then answers "busy".
 */
async function waitBrieflyForLocks({ config, db }: AppContext): Promise<void> {
  if (!config.databaseUrl) await sql`pragma busy_timeout = 100`.execute(db);
}

export async function startServer(config: Config): Promise<RunningServer> {
  const context = await openContext(config);
  const app = buildApp(context);
  const stopHousekeeping = startHousekeeping(context);

  async function close() {
    await app.close();
    await stopHousekeeping();
    await context.db.destroy();
  }

  // Requests wait for the first company. It is made only once the port is ours, since a start
  // that failed after making it would never show its password.
  let opened = () => {};
  const open = new Promise<void>((resolve) => (opened = resolve));
  app.addHook('onRequest', () => open);
  try {
    await app.listen({ host: config.host, port: config.port });
    const firstSignIn = await createFirstCompany(context.db, config.firstCompany).finally(opened);
    await waitBrieflyForLocks(context);
    return { url: publicUrl(app, config), app, context, firstSignIn, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Prints where the server is, and stops it on SIGINT or SIGTERM. */
export function runUntilSignalled({ url, firstSignIn, context, close }: RunningServer): void {
  console.log(`Building Repair Record is running at ${url}`);
  if (firstSignIn) {
    const password = context.config.firstCompany.password
      ? 'as set in ADMIN_PASSWORD'
      : `${firstSignIn.password}  (shown only this once)`;
    console.log(`First sign-in\n  E-mail:   ${firstSignIn.email}\n  Password: ${password}`);
  }
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= close().catch((error) => logError('Stopping', error));
    });
  }
}
