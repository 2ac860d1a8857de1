import type { Feature } from '@/navigation/routes';
import { JournalScreen } from './JournalScreen';

export const journalFeature: Feature = {
  tabs: { Journal: JournalScreen },
};
