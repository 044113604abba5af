import { handOver } from './lib/run.js';
import bundleServer from './lib/serverBundle.js';
import { buildWebApp, installPackages } from './lib/setup.js';

installPackages();
if (!process.argv.includes('--api-only')) buildWebApp();
bundleServer();
handOver(process.argv.includes('--demo') ? 'server/dist/demo.js' : 'server/dist/main.js');
