import { handOver } from './lib/run.js';
import { buildWebApp, installPackages } from './lib/setup.js';

installPackages();
if (!process.argv.includes('--api-only')) buildWebApp();
handOver(process.argv.includes('--demo') ? 'server/src/demo/main.ts' : 'server/src/main.ts');
