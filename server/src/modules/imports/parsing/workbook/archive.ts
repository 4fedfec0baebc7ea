import { Parser } from 'htmlparser2';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { DomainError } from '../../../../domain/errors/DomainError.js';
import { MAX_UNPACKED_BYTES } from '../limits.js';

export interface Archive {
  zipFile: ZipFile;
  entriesByPath: Map<string, Entry>;
}

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  parent: XmlElement | undefined;
  /** The value of a cell or shared string. */
  text: string;
}

/** Text (`t`) and values (`v`) pass up through rich text runs and inline strings, but not through phonetic runs. */
function isTextOfParent({ name, parent }: XmlElement): boolean {
  return name === 'v' ? parent?.attributes.t !== 'inlineStr' : name === 't' || name === 'r' || name === 'is';
}

/** yauzl fails a read that exceeds its entry's declared size, so the declared sizes bound what is inflated. */
export async function openArchive(file: Uint8Array): Promise<Archive> {
  const zipFile = await fromBufferPromise(Buffer.from(file.buffer, file.byteOffset, file.length));
  const entriesByPath = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    entriesByPath.set(entry.fileName, entry);
    unpackedBytes += entry.uncompressedSize;
  }
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new DomainError('IMPORT_CONTENT_TOO_LARGE', `workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes`);
  }
  return { zipFile, entriesByPath };
}

/** Streams the XML entry at `path`, and calls `onElement` at the end of each element, so children precede their parent. */
export async function readElements(
  { zipFile, entriesByPath }: Archive,
  path: string,
  onElement: (element: XmlElement) => void,
): Promise<void> {
  const entry = entriesByPath.get(path);
  if (!entry) {
    throw new Error(`archive has no entry at path ${path}`);
  }
  let element: XmlElement | undefined;
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        element = { name: qualifiedName.slice(qualifiedName.indexOf(':') + 1), attributes, parent: element, text: '' };
      },
      ontext(text) {
        if (element?.name === 't' || element?.name === 'v') {
          element.text += text;
        }
      },
      onclosetag() {
        if (!element) {
          return;
        }
        if (element.parent && isTextOfParent(element)) {
          element.parent.text += element.text;
        }
        onElement(element);
        element = element.parent;
      },
    },
    { xmlMode: true },
  );
  const stream = await zipFile.openReadStreamPromise(entry);
  for await (const chunk of stream.setEncoding('utf8')) {
    parser.write(chunk);
  }
  if (element) {
    throw new Error(`entry at path ${path} ends inside element ${element.name}`);
  }
}
