import account from './en/account.json' with { type: 'json' };
import challenges from './en/challenges.json' with { type: 'json' };
import common from './en/common.json' with { type: 'json' };
import community from './en/community.json' with { type: 'json' };
import entry from './en/entry.json' with { type: 'json' };
import imports from './en/imports.json' with { type: 'json' };
import insights from './en/insights.json' with { type: 'json' };
import journal from './en/journal.json' with { type: 'json' };
import map from './en/map.json' with { type: 'json' };
import planner from './en/planner.json' with { type: 'json' };
import plots from './en/plots.json' with { type: 'json' };
import register from './en/register.json' with { type: 'json' };
import species from './en/species.json' with { type: 'json' };
import sync from './en/sync.json' with { type: 'json' };
import weather from './en/weather.json' with { type: 'json' };

export const en = {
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
