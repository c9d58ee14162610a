import {mkdir, mkdtemp, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import axios, {isAxiosError} from 'axios';
import {DEFAULT_REGION, REGIONS} from '../../domain/regions';
import {MINUTE_MS, taiwanTime} from '../../domain/taiwanTime';
import {PlainError} from '../PlainError';
import type {Receipt} from './sources/json';
import {readSource} from './sources/readSource';
import {ofFormat, type Source} from './sources/source';

const LARGEST_REPLY_BYTES = 200e6;

interface Wanted {
  file: string;
  format: Source['format'];
  url: string;
  body?: object;
}

const dataset = (id: string, format: Source['format']): Wanted => ({
  file: `A21030000I-${id}.csv`,
  format,
  url: `/api/iode0000s01/Dataset?rId=A21030000I-${id}`,
});

const {lat, lng} = REGIONS[DEFAULT_REGION];

const WANTED: Wanted[] = [
  dataset('D21001-003', 'list'),
  dataset('D21002-005', 'list'),
  dataset('D21003-003', 'list'),
  dataset('D21004-009', 'list'),
  dataset('D21005-001', 'list'),
  dataset('D21006-001', 'sessions'),
  {
    file: 'coordinates.json',
    format: 'coordinates',
    url: '/api/inae1000/INAEmapS01/search',
    body: {datatype: '1', keyword: '', km: 20000, lat, lng},
  },
];

interface DownloadOptions {
  baseUrl: string;
  folder: string;
  onProgress?: (line: string) => void;
  now?: Date;
  timeLimitMs?: number;
}

async function fetchBytes(
  {file, url, body}: Wanted,
  baseURL: string,
  timeLimitMs: number,
) {
  const signal = AbortSignal.timeout(timeLimitMs);
  try {
    const reply = await axios.request<Buffer>({
      baseURL,
      url,
      method: body ? 'POST' : 'GET',
      data: body,
      responseType: 'arraybuffer',
      maxContentLength: LARGEST_REPLY_BYTES,
      signal,
    });
    return reply.data;
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const cause = signal.aborted
      ? 'it took too long'
      : error.message || error.code;
    throw new PlainError(
      `Cannot fetch ${file} from ${new URL(baseURL).host}: ${cause}. Check the connection, or try later.`,
    );
  }
}

/** Every file is written aside before any replaces its earlier copy. */
async function replaceFiles(
  folder: string,
  contents: Map<string, Buffer | string>,
) {
  await mkdir(folder, {recursive: true});
  const staging = await mkdtemp(path.join(folder, '.download-'));
  try {
    for (const [file, content] of contents) {
      await writeFile(path.join(staging, file), content, {flush: true});
    }
    for (const file of contents.keys()) {
      await rename(path.join(staging, file), path.join(folder, file));
    }
  } finally {
    await rm(staging, {recursive: true});
  }
}

/** Fetches the directory's seven files. None is saved until all have been read. */
export async function download({
  baseUrl,
  folder,
  onProgress,
  now = new Date(),
  timeLimitMs = 10 * MINUTE_MS,
}: DownloadOptions): Promise<void> {
  const today = taiwanTime(now).date;
  const contents = new Map<string, Buffer | string>();
  const sources: Source[] = [];
  for (const wanted of WANTED) {
    const {file, format} = wanted;
    onProgress?.(`Fetching ${file} (${contents.size + 1} of ${WANTED.length})`);
    const bytes = await fetchBytes(wanted, baseUrl, timeLimitMs);
    const source = await readSource(`the reply for ${file}`, [bytes], today);
    if (source.format !== format) {
      throw new PlainError(
        `The reply for ${file} holds the ${source.format} format, not ${format}.`,
      );
    }
    sources.push(source);
    contents.set(file, bytes);
  }

  const receipt: Receipt = {
    downloadedOn: today,
    checksums: ofFormat(sources, 'list').map(list => list.checksum),
  };
  contents.set('receipt.json', JSON.stringify(receipt, null, 2));
  await replaceFiles(folder, contents).catch((error: Error) => {
    throw new PlainError(`Cannot save to ${folder}: ${error.message}`);
  });
}
