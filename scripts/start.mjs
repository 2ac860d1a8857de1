import { buildWeb, install, launchServer } from './steps.mjs';

install();
buildWeb();
launchServer();
