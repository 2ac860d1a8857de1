import { IMPORTED, type ImportedRecords } from '@farm/domain/import/undo';
import type { TFunction } from 'i18next';
import type { Formats } from '@/i18n/formats';

/** "781 entries", "67 crops", "1 plot": those of which there are any. */
export const countsOf = (records: ImportedRecords, t: TFunction): string[] =>
  IMPORTED.filter((resource) => records[resource].length > 0)
    .map((resource) => t(`imports.counts.${resource}`, { count: records[resource].length }))
    .reverse();

export const daysSpanned = (first: string, last: string, formats: Formats): string =>
  [...new Set([formats.date(first), formats.date(last)])].join(' – ');
