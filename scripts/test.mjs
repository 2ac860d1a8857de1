import { installBrowser } from './browser.mjs';
import { buildWeb, install, MOBILE, run } from './steps.mjs';

install();
installBrowser();
buildWeb();
run('vitest', ['run']);
run('jest', [], { cwd: MOBILE });
run('playwright', ['test']);
