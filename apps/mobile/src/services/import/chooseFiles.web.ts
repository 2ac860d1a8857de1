import type { ChosenFile } from '@farm/domain/import/file/readFiles';
import { getDocumentAsync } from 'expo-document-picker';

export async function chooseFiles(): Promise<ChosenFile[]> {
  // By default the picker reads each file whole, before its size can be refused.
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}
