import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { OutputFile, PickedFile } from '../adapters';
import { waitForShareSheet } from './waitForShareSheet';

const SHARED_DIRECTORY_NAME = 'SharedFiles';
// expo-document-picker copies each picked file here.
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

declare global {
  interface FormData {
    /** React Native streams a part from its `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function saveFile({ name, mimeType, content, encoding }: OutputFile): Promise<void> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, name.replace(/[^\p{Letter}\p{Number}._-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  // The receiving app may read the file later, so it stays until deleteTemporaryFiles.
  await waitForShareSheet(shareAsync(file.uri, { mimeType }));
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}

export async function createUploadBody({ uri, name, mimeType }: PickedFile): Promise<FormData> {
  const formData = new FormData();
  formData.append('file', { uri, name, type: mimeType });
  return formData;
}

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) {
      throw error;
    }
  }
}
