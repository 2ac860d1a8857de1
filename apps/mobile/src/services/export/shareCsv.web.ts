import { MINUTE_MS } from '@farm/domain/durations';
import type { CsvFile } from '@farm/domain/export/sheets';

export async function shareCsv({ name, text }: CsvFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
