import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {PlainError} from '../../PlainError';

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const LARGEST_FILE_MB = 500;

export const CUT_OFF = 'The file looks cut off: fetch it again.';

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder. Name the files in it.',
  EACCES: 'you have no permission to read it.',
  Z_BUF_ERROR: `the gzip data ends too soon. ${CUT_OFF}`,
  Z_DATA_ERROR: 'it is not gzip data, or is damaged. Fetch it again.',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'it is not UTF-8 text, or is cut off within a character. In a spreadsheet, save it as "CSV UTF-8".',
};

export function openFile(file: string): Bytes {
  const bytes = createReadStream(file);
  // A failure reaches the reader through the last stream.
  return /\.gz$/i.test(file)
    ? pipeline(bytes, createGunzip({chunkSize: 2 ** 17}), () => {})
    : bytes;
}

/** The lines of UTF-8 text. The last is empty when the text ends with a line break. */
export async function* readLines(bytes: Bytes): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  let size = 0;
  let unfinished = '';
  try {
    for await (const chunk of bytes) {
      size += chunk.length;
      if (size > LARGEST_FILE_MB * 1e6) {
        throw new PlainError(`it holds over ${LARGEST_FILE_MB} MB of text.`);
      }
      const lines = decoder.decode(chunk, {stream: true}).split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      yield* lines;
    }
    yield unfinished + decoder.decode();
  } catch (error) {
    const cause = CAUSES[(error as NodeJS.ErrnoException).code ?? ''];
    throw cause ? new PlainError(cause) : error;
  }
}
