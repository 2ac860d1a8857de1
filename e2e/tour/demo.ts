import { DEMO_EMAIL } from '../../demo/generate';
import { challenges } from './challenges';
import { community, moderation, profile } from './community';
import { entry } from './entry';
import { imports } from './imports';
import { insights } from './insights';
import { journal } from './journal';
import { map } from './map';
import { enterCode } from './newGrower';
import { planner } from './planner';
import { plots } from './plots';
import { recentlyDeleted } from './recentlyDeleted';
import { weather } from './weather';

/** Each part calls `look(name, text)` at every screen, with a text to wait for. `t` is the language's translator. */
export async function tourTheDemo(tour) {
  await enterCode(tour, DEMO_EMAIL);
  for (const part of [
    journal,
    entry,
    recentlyDeleted,
    plots,
    weather,
    insights,
    planner,
    imports,
    community,
    map,
    challenges,
    moderation,
    profile,
  ])
    await part(tour);
}
