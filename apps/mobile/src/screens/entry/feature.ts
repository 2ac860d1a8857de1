import type { Feature } from '@/navigation/routes';
import { EntryFormScreen } from './EntryFormScreen';

export const entryFeature: Feature = { screens: { EntryForm: EntryFormScreen } };
