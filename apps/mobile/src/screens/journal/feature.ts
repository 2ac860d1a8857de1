import type { Feature } from '@/app/navigation';
import { EntryFormScreen } from '@/screens/entry/EntryFormScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { JournalScreen } from './JournalScreen';

export const journalFeature: Feature = {
  tabs: { Journal: JournalScreen },
  screens: { EntryForm: EntryFormScreen, Sync: SyncScreen },
};
