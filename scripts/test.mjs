import { installBrowser } from './browser.mjs';
import { buildWeb, install, MOBILE, run } from './steps.mjs';

install();
installBrowser();
run('vitest', ['run']);
run('jest', [], { cwd: MOBILE });
buildWeb();
run('playwright', ['test']);
