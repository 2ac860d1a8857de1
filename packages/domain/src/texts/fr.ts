import account from './fr/account.json' with { type: 'json' };
import challenges from './fr/challenges.json' with { type: 'json' };
import common from './fr/common.json' with { type: 'json' };
import community from './fr/community.json' with { type: 'json' };
import entry from './fr/entry.json' with { type: 'json' };
import imports from './fr/imports.json' with { type: 'json' };
import insights from './fr/insights.json' with { type: 'json' };
import journal from './fr/journal.json' with { type: 'json' };
import map from './fr/map.json' with { type: 'json' };
import planner from './fr/planner.json' with { type: 'json' };
import plots from './fr/plots.json' with { type: 'json' };
import register from './fr/register.json' with { type: 'json' };
import species from './fr/species.json' with { type: 'json' };
import sync from './fr/sync.json' with { type: 'json' };
import weather from './fr/weather.json' with { type: 'json' };

export const fr = {
  ...account,
  ...challenges,
  ...common,
  ...community,
  ...entry,
  ...imports,
  ...insights,
  ...journal,
  ...map,
  ...planner,
  ...plots,
  ...register,
  ...species,
  ...sync,
  ...weather,
};
