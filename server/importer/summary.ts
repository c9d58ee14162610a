import type {Place, Places} from './place';
import type {SkippedRow} from './sources/source';

export interface ImportSummary {
  added: number;
  updated: number;
  closed: number;
  reopened: number;
  unchanged: number;
  /** The open places in the directory afterwards, and how many of them lack something. */
  open: {
    total: number;
    withoutPhone: number;
    withoutPosition: number;
    withoutWeek: number;
  };
  /** Places that the files leave out but that were not closed, and why. */
  keptOpen: {count: number; reason: string} | null;
  skipped: SkippedRow[];
}

const ROWS_NAMED = 10;

export const formatCount = (count: number) => count.toLocaleString('en');

function changeOf(before: Place | undefined, after: Place) {
  if (!before) {
    return 'added';
  }
  if (before.closed === after.closed) {
    return 'updated';
  }
  return after.closed ? 'closed' : 'reopened';
}

export function countChanges(stored: Places, places: Places, changed: Place[]) {
  const counts = {added: 0, updated: 0, closed: 0, reopened: 0};
  changed.forEach(place => counts[changeOf(stored.get(place.id), place)]++);
  const open = [...places.values()].filter(place => !place.closed);
  const without = (field: keyof Place) =>
    open.filter(place => place[field] === null).length;
  return {
    ...counts,
    unchanged: places.size - changed.length,
    open: {
      total: open.length,
      withoutPhone: without('phone'),
      withoutPosition: without('lat'),
      withoutWeek: without('usualWeek'),
    },
  };
}

function describeSkipped(skipped: SkippedRow[]): string[] {
  const files = new Map<string, Map<string, string[]>>();
  for (const {file, reason, at} of skipped) {
    const reasons = files.get(file) ?? new Map<string, string[]>();
    const rows = reasons.get(reason) ?? [];
    rows.push(at);
    files.set(file, reasons.set(reason, rows));
  }
  return [...files].flatMap(([file, reasons]) => [
    `Skipped in ${file}:`,
    ...[...reasons].map(([reason, rows]) => {
      const named = rows
        .slice(0, ROWS_NAMED)
        .join(', ')
        .replace(/, [a-z]+/g, ',');
      const more = rows.length > ROWS_NAMED ? ', …' : '';
      return `  ${formatCount(rows.length)} × ${reason}: ${named}${more}`;
    }),
  ]);
}

export function describeSummary(summary: ImportSummary): string {
  const {open, keptOpen} = summary;
  const changes = (
    ['added', 'updated', 'closed', 'reopened', 'unchanged'] as const
  ).map(change => `${formatCount(summary[change])} ${change}`);
  return [
    ...describeSkipped(summary.skipped),
    ...(keptOpen
      ? [
          `Not a full directory: ${keptOpen.reason}. Missing but left open: ${formatCount(keptOpen.count)}.`,
        ]
      : []),
    `Imported: ${changes.join(', ')}.`,
    `Open places: ${formatCount(open.total)}, of which ${formatCount(open.withoutPhone)} without a valid number, ` +
      `${formatCount(open.withoutPosition)} without coordinates and ${formatCount(open.withoutWeek)} without weekly sessions.`,
  ].join('\n');
}
