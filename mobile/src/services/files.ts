import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Android keeps a byte order mark and replaces invalid bytes; iOS can reject on them. */
  readText(): Promise<string>;
}

/** Both methods present a system screen. On iOS, do not call them while a dialog opens or closes. */
export interface Files {
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Returns undefined if the learner cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}

export const phoneFiles: Files = {
  async shareJsonFile(fileName, text) {
    // The receiving app may read the file after `shareAsync` resolves, so the next call deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) {
      directory.delete();
    }
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // Mail and chat apps mislabel JSON, so any type is offered. Without the copy to the cache,
    // the caller can refuse a large file before it is read.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) {
      return undefined;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
  },
};
