import { run } from './commands/run';

await run({ installed: false });
