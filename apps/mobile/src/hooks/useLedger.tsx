import { ledgerOf, type CostRecords, type Ledger } from '@farm/domain/costs/ledger';
import { createContext, use, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

type LedgerKeeper = (records: CostRecords) => Ledger;

function createKeeper(): LedgerKeeper {
  let kept: Ledger | undefined;
  return (records) => (kept = ledgerOf(records, kept));
}

const KeeperContext = createContext<LedgerKeeper>(ledgerOf);

/** Keeps one ledger for the screens below it, so that only the first of them goes through the whole logbook. */
export function LedgerProvider({ children }: PropsWithChildren): ReactElement {
  const [keeper] = useState(createKeeper);
  return <KeeperContext value={keeper}>{children}</KeeperContext>;
}

export function useLedger(records: CostRecords): Ledger {
  const keeper = use(KeeperContext);
  return useMemo(() => keeper(records), [keeper, records]);
}
