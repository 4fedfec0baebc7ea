import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutputFile, PickedFile } from '../adapters';

declare global {
  interface FormData {
    /** React Native streams a part from its `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function saveFile({ name, mimeType, content, encoding }: OutputFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[^\p{Letter}\p{Number}._-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export async function createUploadBody({ uri, name, mimeType }: PickedFile): Promise<FormData> {
  const formData = new FormData();
  formData.append('file', { uri, name, type: mimeType });
  return formData;
}
