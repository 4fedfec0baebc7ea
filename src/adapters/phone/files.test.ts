import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { createUploadBody, deleteTemporaryFiles, printHtml, saveFile } from './files';

const mockDirectoryUris = new Set();

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory.uri}/${name}`, create: jest.fn(), write: jest.fn() })),
  Directory: jest.fn((parentUri, name) => {
    const uri = `${parentUri}/${name}`;
    return {
      uri,
      exists: mockDirectoryUris.has(uri),
      create: () => mockDirectoryUris.add(uri),
      delete: () => mockDirectoryUris.delete(uri),
    };
  }),
}));

const imageFile = { name: 'Table 1/2.png', mimeType: 'image/png', content: 'AAAA', encoding: 'base64' };

beforeEach(() => {
  jest.useFakeTimers();
  mockDirectoryUris.clear();
});

describe('saveFile', () => {
  it('writes the file with its encoding', async () => {
    await saveFile(imageFile);

    expect(File.mock.results[0].value.write).toHaveBeenCalledWith('AAAA', { encoding: 'base64' });
  });

  it('shares the file under a name without path separators', async () => {
    await saveFile(imageFile);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/SharedFiles/Table-1-2.png', { mimeType: 'image/png' });
  });

  it('resolves although the share sheet never reports its outcome', async () => {
    shareAsync.mockReturnValueOnce(new Promise(() => {}));

    const saving = saveFile(imageFile);
    await jest.advanceTimersByTimeAsync(1000);

    await expect(saving).resolves.toBeUndefined();
  });

  it('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('no view controller'));

    await expect(saveFile(imageFile)).rejects.toThrow('no view controller');
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes shared files', async () => {
    await saveFile(imageFile);

    await deleteTemporaryFiles();

    expect([...mockDirectoryUris]).toEqual([]);
  });

  it("deletes the document picker's copies and keeps the image cache", async () => {
    mockDirectoryUris.add('file:///cache/DocumentPicker').add('file:///cache/images');

    await deleteTemporaryFiles();

    expect([...mockDirectoryUris]).toEqual(['file:///cache/images']);
  });
});

describe('printHtml', () => {
  it('resolves when the user closes the print dialog', async () => {
    printAsync.mockRejectedValue(Object.assign(new Error('not completed'), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(printHtml('<p></p>')).resolves.toBeUndefined();
  });

  it('rejects after any other failure', async () => {
    printAsync.mockRejectedValue(new Error('rendering failed'));

    await expect(printHtml('<p></p>')).rejects.toThrow('rendering failed');
  });
});

it('creates an upload part that React Native streams from its uri', async () => {
  jest.spyOn(globalThis, 'FormData').mockImplementationOnce(() => new ReactNativeFormData());

  const body = await createUploadBody({ uri: 'file:///cache/a.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' });

  expect(body.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/a.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});
