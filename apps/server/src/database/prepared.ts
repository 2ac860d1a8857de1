import { sql, type Placeholder } from 'drizzle-orm';
import type { Db } from './database';

/** What stands in a query for the values that it will be run with. */
export type Slots<Name extends string> = Record<Name, Placeholder>;
export type Values<Name extends string> = Record<Name, unknown>;
export type Prepared<Name extends string, Result> = (db: Db, values: Values<Name>) => Promise<Result>;

interface Statement<Result> {
  execute(values: Values<string>): Promise<Result>;
}

const SLOTS = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) });

/** For the queries of the commonest requests. Drizzle takes longer to write one's SQL than PostgreSQL to run it. */
export function prepared<Result, Name extends string = never>(
  build: (db: Db, slots: Slots<Name>) => { prepare(name: string): Statement<Result> },
): Prepared<Name, Result> {
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db, values) => {
    // With no name, PostgreSQL plans each run for its own values: logbooks differ a thousandfold in size.
    const statement = statements.get(db) ?? build(db, SLOTS as Slots<Name>).prepare('');
    statements.set(db, statement);
    return statement.execute(values);
  };
}
