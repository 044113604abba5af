import { succeeds } from './lib/run.js';
import { installPackages } from './lib/setup.js';

installPackages();
const results = [
  succeeds('prettier', ['--check', '--log-level', 'warn', '.']),
  succeeds('eslint', ['--max-warnings', '0', '.']),
  ...['core', 'server', 'mobile', 'scripts'].map((project) =>
    succeeds('tsc', ['--project', project]),
  ),
];
process.exit(results.every(Boolean) ? 0 : 1);
