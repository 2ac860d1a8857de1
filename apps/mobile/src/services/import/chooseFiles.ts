import type { ChosenFile } from '@farm/domain/import/file/readFiles';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Any kind of file is offered: mail and cloud apps give a CSV all sorts of types. The picker copies it to the cache. */
export async function chooseFiles(): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    return { name, size: copy.size, bytes: () => copy.bytes() };
  });
}
