import type { OutputFile, PickedFile } from '../adapters';

export async function saveFile({ name, mimeType, content, encoding }: OutputFile): Promise<void> {
  const data = encoding === 'base64' ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

export async function createUploadBody({ uri, name }: PickedFile): Promise<FormData> {
  const response = await fetch(uri);
  const formData = new FormData();
  formData.append('file', await response.blob(), name);
  return formData;
}

/** expo-print ignores its HTML in a browser, so the document is printed from a hidden frame. */
export function printHtml(html: string): Promise<void> {
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
