import bundleServer from './lib/serverBundle.js';
import { buildWebApp, installPackages } from './lib/setup.js';

installPackages();
buildWebApp();
bundleServer();
