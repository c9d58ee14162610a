// Places are most of a reply's bytes, so each is encoded once and spliced into many replies.
import type {Response} from 'express';

const MOST_BYTES_PER_CHARACTER = 3;

/** Not Buffer.from, whose small results each keep a shared 8 kB slab alive. */
export const encodeToKeep = (json: string) => new TextEncoder().encode(json);

const lengthOf = (parts: {length: number}[]) =>
  parts.reduce((sum, {length}) => sum + length, 0);

/** Replies with the JSON that the texts make, with a piece between each two. */
export function sendSpliced(
  response: Response,
  texts: string[],
  pieces: Uint8Array[],
) {
  // One buffer holds all, since making one for each text takes longer than the writing.
  const body = Buffer.allocUnsafe(
    lengthOf(texts) * MOST_BYTES_PER_CHARACTER + lengthOf(pieces),
  );
  let size = body.write(texts[0]!);
  pieces.forEach((piece, index) => {
    body.set(piece, size);
    size += piece.length;
    size += body.write(texts[index + 1]!, size);
  });
  response.type('json').send(body.subarray(0, size));
}

/** Replies with `{items, ...rest}`. An item is an object's opening fields, a piece, and a closing brace. */
export function sendSplicedItems(
  response: Response,
  openings: string[],
  pieces: Uint8Array[],
  rest: object = {},
) {
  const texts = openings.map(
    (fields, index) => `${index ? '},' : ''}{${fields}`,
  );
  texts.push(texts.length > 0 ? '}]}' : ']}');
  texts[0] =
    JSON.stringify({...rest, items: []}).slice(0, -']}'.length) + texts[0];
  sendSpliced(response, texts, pieces);
}
