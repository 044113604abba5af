import { buildWebApp, installPackages } from './lib/setup.js';

installPackages();
buildWebApp();
