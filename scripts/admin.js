import { handOver } from './lib/run.js';
import bundleServer from './lib/serverBundle.js';
import { installPackages } from './lib/setup.js';

installPackages();
bundleServer();
handOver('server/dist/admin.js', ...process.argv.slice(2));
