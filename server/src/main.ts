import { readConfig } from './config';
import { runUntilSignalled, startServer } from './server';

try {
  runUntilSignalled(await startServer(readConfig()));
} catch (error) {
  console.error(`The server could not start. ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
