import { File, Paths } from 'expo-file-system';

import { phoneFiles } from './files';

// Each package's binding to its native module. jest-expo holds the file system in memory.
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));

const { shareAsync } = jest.requireMock('expo-sharing/build/SharingNativeModule');
const { getDocumentAsync } = jest.requireMock('expo-document-picker/build/ExpoDocumentPicker');

function selectFile(asset: { uri: string; name: string; size?: number | null }) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

function createFile(name: string, text: string) {
  const file = new File(Paths.document, name);
  file.write(text);
  return file;
}

describe('shareJsonFile', () => {
  it('shares a JSON file with the given name and text', async () => {
    await phoneFiles.shareJsonFile('progress.json', '{"ㅏ":1}');

    const [uri, options] = shareAsync.mock.calls[0];
    expect(uri).toMatch(/\/progress\.json$/);
    expect(await new File(uri).text()).toBe('{"ㅏ":1}');
    expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
  });

  it('deletes the previous export', async () => {
    await phoneFiles.shareJsonFile('first.json', '1');
    await phoneFiles.shareJsonFile('second.json', '2');

    const files = shareAsync.mock.calls.map(([uri]: [string]) => new File(uri));
    expect(files.map((file: File) => file.exists)).toEqual([false, true]);
  });

  it('rejects if the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Sharing failed.'));

    await expect(phoneFiles.shareJsonFile('progress.json', '{}')).rejects.toThrow(
      'Sharing failed.',
    );
  });
});

describe('pickFile', () => {
  it('returns undefined when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneFiles.pickFile()).toBeUndefined();
  });

  it('offers every type and does not copy the file', async () => {
    selectFile({ uri: 'file:///movie.mp4', name: 'movie.mp4', size: 4e9 });

    expect(await phoneFiles.pickFile()).toMatchObject({ name: 'movie.mp4', sizeBytes: 4e9 });
    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: false }),
    );
  });

  it('reads a renamed file typed as octet-stream', async () => {
    const name = '백업 (2).bin';
    const asset = {
      uri: createFile(name, '{"ㅏ":1}').uri,
      name,
      mimeType: 'application/octet-stream',
    };
    selectFile(asset);

    expect(await (await phoneFiles.pickFile())?.readText()).toBe('{"ㅏ":1}');
  });

  it('asks the file system for a size that the picker omits', async () => {
    selectFile({ uri: createFile('backup', '12345').uri, name: 'backup', size: null });

    expect((await phoneFiles.pickFile())?.sizeBytes).toBe(5);
  });

  it('reads an Android content URI with its escapes unchanged', async () => {
    const uri =
      'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fa%20b.json';
    const readText = jest.spyOn(File.prototype, 'text').mockResolvedValueOnce('{}');
    selectFile({ uri, name: 'a b.json', size: 2 });

    await (await phoneFiles.pickFile())?.readText();

    expect(readText.mock.contexts[0]).toHaveProperty('uri', uri);
  });
});
