import { PGlite } from '@electric-sql/pglite';
import { covers, scopeSchema } from '@farm/domain/advice/scope';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import stored from '../../test/firstSchema.json' with { type: 'json' };
import { MIGRATIONS_FOLDER } from '../paths';

const BEFORE_SCOPES = 5;

test('what was dismissed before scopes stays dismissed, as far as it was seen', async () => {
  const [{ advice: frost, owner_id }] = stored.rows.recommendations;
  const cause = frost.causes['48.11,-1.68'];
  const rain = {
    ...frost,
    rule: 'hold_inputs',
    causes: { here: { ...cause, rule: 'hold_inputs', amount: 12 } },
  };
  const cost = { rule: 'cost', event: 'tomato', plotIds: [] };
  const steps = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).map(({ sql }) => sql.join(';'));
  const client = new PGlite();
  await client.exec(steps.slice(0, BEFORE_SCOPES).join(';'));
  await client.query(`insert into profiles (id, email, created_at) values ($1, 'a@example.org', now())`, [
    owner_id,
  ]);
  for (const [advice, dismissed] of [
    [cost, true],
    [frost, true],
    [rain, false],
  ])
    await client.query(`insert into recommendations values (gen_random_uuid(), $1, $2, now(), $3)`, [
      owner_id,
      advice,
      dismissed,
    ]);
  await client.exec(steps.slice(BEFORE_SCOPES).join(';'));
  const { rows } = await client.query(
    `select advice, dismissal from recommendations order by advice->>'rule'`,
  );
  await client.close();

  const [ofCost, ofFrost, ofRain] = rows;
  expect(ofCost.dismissal).toEqual({ rule: 'cost', event: 'tomato', hours: null, lowC: null, plots: [] });
  expect(ofRain).toMatchObject({
    dismissal: null,
    advice: { ...rain, scope: { lowC: null, hours: { startsAt: cause.startsAt, endsAt: cause.endsAt } } },
  });
  const seen = scopeSchema.parse(ofFrost.dismissal);
  const at = (lowC) => ({ ...seen, plots: [{ id: frost.plotIds[0], lowC }] });
  expect([-3.9, -4].map((lowC) => covers(seen, at(lowC)))).toEqual([true, false]);
});
