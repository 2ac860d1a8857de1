import type { CsvFile } from '@farm/domain/export/sheets';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet on the file. Only the latest export is kept: the receiving app may read it late. */
export async function shareCsv({ name, text }: CsvFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}
