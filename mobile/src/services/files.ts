import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Returns undefined if the learner cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}

export const phoneFiles: Files = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) {
      return undefined;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
