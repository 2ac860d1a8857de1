import { buildWeb, install, launch } from './steps.mjs';

install();
buildWeb();
launch('tsx', ['demo/main.ts']);
