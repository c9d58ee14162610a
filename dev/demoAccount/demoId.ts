import {createHash} from 'node:crypto';

/** A UUID, in a form PostgreSQL reads, that is the same each time so that nothing is stored twice. */
export const demoId = (...parts: (string | number)[]) =>
  createHash('sha256').update(parts.join(' ')).digest('hex').slice(0, 32);
