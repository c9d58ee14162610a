import {highlight} from '../../../domain/search/highlight';

/** Whether the query matches a run of at least `shortest` characters of the text. */
export const isAskedFor = (text: string, query: string, shortest: number) =>
  highlight(text, query, shortest).some(part => part.matched);
