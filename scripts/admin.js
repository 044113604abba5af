import { handOver } from './lib/run.js';
import { installPackages } from './lib/setup.js';

installPackages();
handOver('server/src/admin/main.ts', process.argv.slice(2));
