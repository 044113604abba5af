import { installBrowser } from './lib/browser.js';
import { run } from './lib/run.js';
import { buildWebApp, installPackages } from './lib/setup.js';

const [only, ...playwrightArgs] = process.argv.slice(2);

installPackages();
buildWebApp();
if (only !== 'e2e') {
  run('vitest', ['run']);
  run('jest', [], { cwd: 'mobile' });
}
installBrowser();
run('playwright', ['test', '--config', 'e2e', ...playwrightArgs]);
