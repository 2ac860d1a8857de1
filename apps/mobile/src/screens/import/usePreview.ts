import type { Sheet } from '@farm/domain/import/columns/sheet';
import { partOf } from '@farm/domain/import/pace';
import { planImport, type Plan } from '@farm/domain/import/plan';
import type { Answers } from '@farm/domain/import/questions';
import { summarise, type Summary } from '@farm/domain/import/summary';
import { newImportId } from '@farm/domain/import/undo';
import type { Records } from '@farm/domain/logbook/resources';
import { getRandomBytes } from 'expo-crypto';
import { useEffect, useState, type RefObject } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { now } from '@/config/clock';
import { useLedger } from '@/hooks/useLedger';
import { useLogbook } from '@/hooks/useLogbook';
import { useAccount } from '@/store/store';
import { paced } from './pacing';
import type { ShowProgress } from './Progress';

export interface Choices {
  sheets: Sheet[];
  answers: Answers;
}

export interface Preview {
  choices: Choices;
  plan: Plan;
  summary: Summary;
}

/** The latest preview, which is that of earlier choices while a new one is being worked out. */
export function usePreview(
  choices: Choices,
  records: Records,
  progress: RefObject<ShowProgress | null>,
): Preview | undefined {
  const logbook = useLogbook();
  const ledger = useLedger(records);
  const growerId = useAccount().profile.id;
  const { showBoundary } = useErrorBoundary();
  const [preview, setPreview] = useState<Preview>();

  useEffect(() => {
    const work = new AbortController();
    const pace = paced((fraction) => progress.current?.(fraction), work.signal);
    const target = {
      records,
      growerId,
      now: now(),
      importId: newImportId(now(), getRandomBytes(16)),
      find: logbook.find.bind(logbook),
      isPurged: logbook.isPurged.bind(logbook),
    };
    const workOut = async (): Promise<void> => {
      const plan = await planImport(choices.sheets, choices.answers, target, partOf(pace, 0, 0.95));
      const summary = await summarise(plan, ledger, target, partOf(pace, 0.95, 1));
      if (!work.signal.aborted) setPreview({ choices, plan, summary });
    };
    workOut().catch((error) => work.signal.aborted || showBoundary(error));
    return () => work.abort();
  }, [choices, records, ledger, logbook, growerId, progress, showBoundary]);

  return preview;
}
