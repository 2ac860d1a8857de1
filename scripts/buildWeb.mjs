import { buildWeb, install } from './steps.mjs';

install();
buildWeb();
