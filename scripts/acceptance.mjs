import { installBrowser } from './browser.mjs';
import { buildWeb, install, run } from './steps.mjs';

install();
installBrowser();
buildWeb();
run('playwright', ['test', 'e2e/acceptance', ...process.argv.slice(2)]);
