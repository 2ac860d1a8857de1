import app from './en/app.json' with { type: 'json' };
import challenges from './en/challenges.json' with { type: 'json' };
import community from './en/community.json' with { type: 'json' };
import insights from './en/insights.json' with { type: 'json' };
import logbook from './en/logbook.json' with { type: 'json' };
import planner from './en/planner.json' with { type: 'json' };
import profile from './en/profile.json' with { type: 'json' };
import rules from './en/rules.json' with { type: 'json' };
import server from './en/server.json' with { type: 'json' };
import species from './en/species.json' with { type: 'json' };
import weather from './en/weather.json' with { type: 'json' };

export const en = {
  ...app,
  ...challenges,
  ...community,
  ...insights,
  ...logbook,
  ...planner,
  ...profile,
  ...rules,
  ...server,
  ...species,
  ...weather,
};
